/** Scales a value with at most two decimals to an exact integer, such as lira to kuruş. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function toLira(kurus: number): number {
  return kurus / 100;
}

/** Exact for non-negative safe integers, because no fraction is ever formed. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return remainder * 2 >= divisor ? quotient + 1 : quotient;
}

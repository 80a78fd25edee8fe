/** `textTransform` follows the device's locale instead of `language`, and would give DIZEL. */
export function toUpperCase(text: string, language: string): string {
  return (language === "tr" ? text.replaceAll("i", "İ") : text).toUpperCase();
}

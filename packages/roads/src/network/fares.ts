import { getClassPrice, TOLL_CLASSES, type TollClass } from "@yolluk/domain/route";

import type { Fare, Tariff } from "../dataset/types";

export function sumClassPrices(fares: readonly Fare[], tollClass: TollClass): number {
  return fares.reduce((total, fare) => total + getClassPrice(fare, tollClass), 0);
}

export function sumFares(fares: readonly Fare[]): Fare {
  return TOLL_CLASSES.map((tollClass) => sumClassPrices(fares, tollClass));
}

/** Returns the higher price of each class. */
export function getHigherFare(left: Fare, right: Fare): Fare {
  return TOLL_CLASSES.map((tollClass) =>
    Math.max(getClassPrice(left, tollClass), getClassPrice(right, tollClass)),
  );
}

/** Returns the fare for both directions of a gate pair, or `undefined` if it cannot be driven. */
export function findFare(tariff: Tariff, entryGate: string, exitGate: string): Fare | undefined {
  const forwardFare = tariff.fares[entryGate]?.[exitGate];
  const reverseFare = tariff.fares[exitGate]?.[entryGate];
  if (forwardFare && reverseFare) return getHigherFare(forwardFare, reverseFare);
  return forwardFare ?? reverseFare;
}

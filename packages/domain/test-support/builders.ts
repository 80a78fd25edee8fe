import {
  createCalculation,
  type Calculation,
  type RouteLeg,
  type RouteSet,
  type TripOptions,
  type Vehicle,
} from "../src";

export const META = {
  tollTableVersion: "2026-10",
  validFrom: "2026-10-19",
  lastCheckedOn: "2026-11-11",
};

export function buildVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: "vehicle-1",
    name: "Egea",
    make: null,
    model: null,
    year: null,
    fuelType: "diesel",
    consumptionL100: 6,
    fuelPriceKurus: 40_00,
    fuelPriceDate: "2027-01-04",
    tollClass: 1,
    createdAt: "2027-01-04T09:00:00.000Z",
    ...fields,
  };
}

export function buildOptions(fields: Partial<TripOptions> = {}): TripOptions {
  return { roundTrip: false, includeTolls: true, commute: false, daysPerMonth: 22, ...fields };
}

/** Each class 1 fare in `faresTL` becomes a section that costs class n that fare times n. */
export function buildLeg(distanceKm: number, faresTL: number[] = []): RouteLeg {
  return {
    fromCityId: "istanbul",
    toCityId: "ankara",
    distanceKm,
    sharesCentre: false,
    via: ["O-4"],
    tollSections: faresTL.map((fareTL, index) => ({
      name: `Section ${index + 1}`,
      gates: ["Entry", "Exit"],
      pricesByClass: [1, 2, 3, 4, 5].map((tollClass) => fareTL * tollClass),
    })),
  };
}

export function buildRoutes(fastest: RouteLeg, fields: Partial<RouteSet> = {}): RouteSet {
  return { suggested: "fastest", fastest, stateTolls: fastest, noTolls: fastest, ...fields };
}

export function buildCalculation({
  id = "calculation-1",
  distanceKm = 450,
  faresTL = [] as number[],
  routes = buildRoutes(buildLeg(distanceKm, faresTL)),
  vehicle = {},
  options = {},
  favourite = false,
} = {}): Calculation {
  const calculation = createCalculation({
    id,
    createdAt: "2027-01-05T09:00:00.000Z",
    from: { id: "istanbul", name: "İstanbul" },
    to: { id: "ankara", name: "Ankara" },
    options: buildOptions(options),
    vehicle: buildVehicle(vehicle),
    routes,
    meta: META,
  });
  return { ...calculation, favourite };
}

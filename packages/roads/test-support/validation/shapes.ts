import { TOLL_CLASSES } from "@yolluk/domain/route";
import { z } from "zod/v3";

import type { RoadDataset } from "../../src/dataset/types";
import { MAX_SPEED_KMH } from "../../src/network/costModel";
import { listLocatedRoads, listLocatedSteps } from "./locations";

const nameSchema = z.string().min(1);
const dateSchema = z.string().date();

const positionSchema = z.strictObject({
  lat: z.number().min(35.8).max(42.2),
  lon: z.number().min(25.6).max(44.9),
});

const fareSchema = z
  .array(z.number().positive().multipleOf(0.01))
  .length(TOLL_CLASSES.length, "Expected one price for each of classes 1 to 5")
  .refine(
    (prices) => prices.every((price, index) => price >= (prices[index - 1] ?? 0)),
    "A class costs less than the class below it",
  );

const metaSchema = z.strictObject({
  tollTableVersion: nameSchema,
  validFrom: dateSchema,
  lastCheckedOn: dateSchema,
});

const placeSchema = positionSchema.extend({
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: nameSchema,
  kind: z.enum(["province", "district"]),
  plate: z.number().int().min(1).max(81),
  population: z.number().int().positive(),
  continent: z.enum(["europe", "asia"]),
  aliases: z.array(nameSchema).optional(),
});

const roadSchema = z.strictObject({
  number: z
    .string()
    .regex(/^(O-\d+A?|D\d{3})$/)
    .optional(),
  viaName: nameSchema.optional(),
  category: z.enum(["motorway", "main", "minor", "local"]),
  tollSystem: nameSchema.optional(),
  start: nameSchema,
  links: z.array(z.unknown()).nonempty(),
});

const linkSchema = z.strictObject({
  km: z.number().min(0),
  kmh: z.number().min(10).max(MAX_SPEED_KMH),
  to: nameSchema,
  estimated: z.literal(true).optional(),
  bridge: nameSchema.optional(),
  gantries: z.array(nameSchema).nonempty().optional(),
});

const tariffHeaderSchema = z.strictObject({
  name: nameSchema,
  operator: z.enum(["state", "private"]),
  validFrom: dateSchema,
  source: z.string().url(),
});

const tariffSchema = tariffHeaderSchema.extend({
  fares: z.record(z.record(fareSchema)),
  gantries: z
    .record(
      z
        .strictObject({ northbound: fareSchema.nullable(), southbound: fareSchema.nullable() })
        .refine((fares) => fares.northbound ?? fares.southbound, "Neither direction has a fare"),
    )
    .optional(),
});

const bridgeSchema = tariffHeaderSchema.extend({
  shortName: nameSchema,
  strait: z.enum(["bosphorus", "dardanelles"]).nullable(),
  allowedClasses: z.array(z.number().int().min(1).max(TOLL_CLASSES.length)).nonempty(),
  fare: fareSchema.nullable(),
});

function checkShape(location: string, schema: z.ZodType, value: unknown): string[] {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map(({ path, message }) => `${[location, ...path].join(" > ")}: ${message}`);
}

export function findShapeErrors(dataset: RoadDataset): string[] {
  return [
    checkShape("meta.json", metaSchema, dataset.meta),
    checkShape("stops.json", z.record(positionSchema), dataset.stops),
    checkShape("bridges.json", z.record(bridgeSchema), dataset.bridges),
    ...dataset.places.map((place) => checkShape(`places.json > ${place.id}`, placeSchema, place)),
    ...listLocatedRoads(dataset).map(({ location, road }) =>
      checkShape(location, roadSchema, road),
    ),
    ...listLocatedSteps(dataset).map(({ location, link }) =>
      checkShape(location, linkSchema, link),
    ),
    ...Object.entries(dataset.tariffs).map(([tollSystem, tariff]) =>
      checkShape(`tariffs/${tollSystem}.json`, tariffSchema, tariff),
    ),
  ].flat();
}

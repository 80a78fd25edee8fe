import type { DatasetMeta } from "@yolluk/domain/route";

import type { PlaceRecord } from "../places/catalog";

/** Fare in TL for toll classes 1 to 5. */
export type Fare = readonly number[];

export interface Position {
  lat: number;
  lon: number;
}

export type Operator = "state" | "private";

/**
 * Long trips follow `motorway` and `main` roads. They avoid `local` roads and, less strongly,
 * `minor` roads, such as mountain passes that carry little through traffic.
 */
export type RoadCategory = "motorway" | "main" | "minor" | "local";

/** The stretch from the previous stop of a road to `to`. Driven in both directions. */
export interface RoadLink {
  km: number;
  /** Assumed average speed. Used only to choose between routes. */
  kmh: number;
  /** A place id, a junction name, or a gate as `<toll system>:<gate name>`. */
  to: string;
  /** True when `km` comes from positions or a published total instead of a measurement. */
  estimated?: boolean;
  /** Key in `RoadDataset.bridges`. */
  bridge?: string;
  /** `<toll system>:<gantry name>` in driving order. Such a link is written northbound. */
  gantries?: readonly string[];
}

export interface Road {
  /** Motorway or state road number. */
  number?: string;
  /** Replaces `number` in a route's `via` where another toll road has the same number. */
  viaName?: string;
  category: RoadCategory;
  /** Key in `RoadDataset.tariffs`. Such a road is driven only on a ticket between two gates. */
  tollSystem?: string;
  start: string;
  links: readonly RoadLink[];
}

interface TariffHeader {
  name: string;
  operator: Operator;
  validFrom: string;
  source: string;
}

/** A direction is `null` where the gantry does not charge it. */
export interface GantryFares {
  northbound: Fare | null;
  southbound: Fare | null;
}

export interface Tariff extends TariffHeader {
  /** By entry and exit gate. The reverse of a pair is listed only where its fare differs. */
  fares: Readonly<Record<string, Readonly<Record<string, Fare>>>>;
  gantries?: Readonly<Record<string, GantryFares>>;
}

export interface Bridge extends TariffHeader {
  /** Name in a route's `via`. */
  shortName: string;
  /** `null` for a bridge that does not join Europe and Asia. */
  strait: "bosphorus" | "dardanelles" | null;
  allowedClasses: readonly number[];
  /** `null` for a bridge on a toll road, whose ticket fares include it. */
  fare: Fare | null;
}

/** The contents of `data/`. */
export interface RoadDataset {
  meta: DatasetMeta;
  places: readonly PlaceRecord[];
  /** Every junction and gate. */
  stops: Readonly<Record<string, Position>>;
  /** By file name in `data/roads/`, without the extension. */
  roads: Readonly<Record<string, readonly Road[]>>;
  /** By file name in `data/tariffs/`, without the extension. */
  tariffs: Readonly<Record<string, Tariff>>;
  bridges: Readonly<Record<string, Bridge>>;
}

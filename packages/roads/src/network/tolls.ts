import type { TollSection } from "@yolluk/domain/route";

import { getEntry, parseTollPoint } from "../dataset/lookup";
import type { Bridge, Fare, Operator, RoadDataset, Tariff } from "../dataset/types";
import { getHigherFare, sumFares } from "./fares";
import { isForwardStep, type DirectedStep } from "./steps";
import type { Ticket } from "./tickets";

/** A gantry as passed in one direction. A fare is `null` where that direction is not charged. */
export interface GantryPass {
  name: string;
  tariff: Tariff;
  outboundFare: Fare | null;
  returnFare: Fare | null;
}

/** What is paid for one ticket, one bridge, or the gantries of one link. */
export interface Toll {
  operator: Operator;
  section: TollSection;
  bridge?: Bridge;
  gantries?: readonly GantryPass[];
}

/** A ticket that crosses a bridge takes the bridge's name; its fare already includes the bridge. */
export function createTicketToll(dataset: RoadDataset, tariff: Tariff, ticket: Ticket): Toll {
  const bridgeId = ticket.steps.find((step) => step.link.bridge)?.link.bridge;
  const bridge = bridgeId ? getEntry(dataset.bridges, bridgeId) : undefined;
  return {
    operator: tariff.operator,
    section: { name: (bridge ?? tariff).name, gates: ticket.gates, pricesByClass: ticket.fare },
    bridge,
  };
}

export function reverseSection({ name, gates, pricesByClass }: TollSection): TollSection {
  return { name, gates: [...gates].reverse(), pricesByClass };
}

/** Charges a run of gantries at the higher of its two directions' sums. */
export function createGantryToll(gantries: readonly GantryPass[]): Toll {
  const [first, ...others] = gantries;
  if (!first) throw new Error("A gantry toll needs at least one gantry");
  const outboundFare = sumFares(gantries.map((pass) => pass.outboundFare).filter(isCharged));
  const returnFare = sumFares(gantries.map((pass) => pass.returnFare).filter(isCharged));
  return {
    operator: first.tariff.operator,
    section: {
      name: first.tariff.name,
      gates: [first, ...others.slice(-1)].map((pass) => pass.name),
      pricesByClass: getHigherFare(outboundFare, returnFare),
    },
    gantries,
  };
}

/** Returns the bridge or gantry toll of a step that needs no ticket, if it has one. */
export function findStepToll(dataset: RoadDataset, step: DirectedStep): Toll | undefined {
  const { bridge, gantries } = step.link;
  if (bridge) return createBridgeToll(getEntry(dataset.bridges, bridge));
  if (!gantries) return undefined;
  const isNorthbound = isForwardStep(step);
  const passes = gantries.map((gantryId) => createGantryPass(dataset, gantryId, isNorthbound));
  return createGantryToll(isNorthbound ? passes : passes.reverse());
}

function createBridgeToll(bridge: Bridge): Toll {
  const { name, operator, fare } = bridge;
  if (!fare) throw new Error(`Bridge "${name}" is outside a toll system but has no fare`);
  return { operator, section: { name, gates: [], pricesByClass: fare }, bridge };
}

function createGantryPass(
  dataset: RoadDataset,
  gantryId: string,
  isNorthbound: boolean,
): GantryPass {
  const { tollSystem, name } = parseTollPoint(gantryId);
  const tariff = getEntry(dataset.tariffs, tollSystem);
  const { northbound, southbound } = getEntry(tariff.gantries ?? {}, name);
  return isNorthbound
    ? { name, tariff, outboundFare: northbound, returnFare: southbound }
    : { name, tariff, outboundFare: southbound, returnFare: northbound };
}

function isCharged(fare: Fare | null): fare is Fare {
  return fare !== null;
}

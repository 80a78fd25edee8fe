import { formatMoney, toHundredths } from "@yolluk/domain";
import {
  getClassPrice,
  ROUTE_OPTIONS,
  type RouteLeg,
  type RouteSet,
  type TollClass,
} from "@yolluk/domain/route";

import { sumSectionPrices } from "../src/routing/sections";
import type { Trip } from "./trip";

interface LegSummary {
  km: number;
  tollTL: number;
  via: readonly string[];
  sections: { name: string; gates: readonly string[]; priceTL: number }[];
}

function summarizeLeg(leg: RouteLeg, tollClass: TollClass): LegSummary {
  return {
    km: leg.distanceKm,
    tollTL: sumSectionPrices(leg.tollSections, tollClass),
    via: leg.via,
    sections: leg.tollSections.map(({ name, gates, pricesByClass }) => ({
      name,
      gates,
      priceTL: getClassPrice(pricesByClass, tollClass),
    })),
  };
}

function formatPrice(priceTL: number): string {
  return formatMoney(toHundredths(priceTL));
}

function formatLeg(title: string, { km, tollTL, via, sections }: LegSummary): string {
  const viaText = via.length > 0 ? `, via ${via.join(", ")}` : "";
  const sectionLines = sections.map(({ name, gates, priceTL }) => {
    const gatesText = gates.length > 0 ? ` (${gates.join(" – ")})` : "";
    return `${formatPrice(priceTL).padStart(14)}  ${name}${gatesText}`;
  });
  return [`${title}: ${km} km, tolls ${formatPrice(tollTL)}${viaText}`, ...sectionLines].join("\n");
}

export function formatRoutesAsText({ from, to, tollClass }: Trip, routes: RouteSet): string {
  const blocks = ROUTE_OPTIONS.map((option) => {
    const title = option === routes.suggested ? `${option} (suggested)` : option;
    return formatLeg(title, summarizeLeg(routes[option], tollClass));
  });
  return [`${from.name} → ${to.name}, class ${tollClass}`, ...blocks].join("\n\n");
}

export function formatRoutesAsJson({ tollClass }: Trip, routes: RouteSet): string {
  const legs = ROUTE_OPTIONS.map((option) => [option, summarizeLeg(routes[option], tollClass)]);
  return JSON.stringify({ suggested: routes.suggested, ...Object.fromEntries(legs) });
}

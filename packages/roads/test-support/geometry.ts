import type { Position } from "../src/dataset/types";

const KM_PER_DEGREE = 111.2;

/** Equirectangular distance, within 0.3% of the great-circle distance inside Turkey. */
export function getStraightLineKm(from: Position, to: Position): number {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * (Math.PI / 180));
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * longitudeScale);
}

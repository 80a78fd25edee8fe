import type { Road, RoadLink } from "../dataset/types";

/** A link together with its road. */
export interface Step {
  road: Road;
  link: RoadLink;
}

export interface DirectedStep extends Step {
  fromStop: string;
  toStop: string;
}

/** Returns both directions of every link of `roads`. */
export function listDirectedSteps(roads: readonly Road[]): DirectedStep[] {
  const steps: DirectedStep[] = [];
  for (const road of roads) {
    let previousStop = road.start;
    for (const link of road.links) {
      steps.push(
        { road, link, fromStop: previousStop, toStop: link.to },
        { road, link, fromStop: link.to, toStop: previousStop },
      );
      previousStop = link.to;
    }
  }
  return steps;
}

/** True when `step` follows the order in which its road is written. */
export function isForwardStep(step: DirectedStep): boolean {
  return step.toStop === step.link.to;
}

export function getMinutes({ km, kmh }: RoadLink): number {
  return (60 * km) / kmh;
}

export function sumKm(steps: readonly Step[]): number {
  return steps.reduce((total, { link }) => total + link.km, 0);
}

export function sumMinutes(steps: readonly Step[]): number {
  return steps.reduce((total, { link }) => total + getMinutes(link), 0);
}

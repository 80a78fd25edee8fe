import type { RoadDataset } from "../../src/dataset/types";
import { findNetworkErrors } from "./network";
import { findReferenceErrors } from "./references";
import { findShapeErrors } from "./shapes";

/**
 * Returns messages of the form `<file> > <entry>: <error>`. Each stage relies on the ones before
 * it, so only the errors of the first failing stage are returned.
 */
export function findDatasetErrors(dataset: RoadDataset): string[] {
  for (const findErrors of [findShapeErrors, findReferenceErrors, findNetworkErrors]) {
    const errors = findErrors(dataset);
    if (errors.length > 0) return errors;
  }
  return [];
}

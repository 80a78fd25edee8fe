import { create } from "zustand";

export type StorageProblem = "writeFailed" | "newerVersion" | "damaged";

/** The storage problems that the user has yet to see or resolve. */
export const useStorageStatus = create<Record<StorageProblem, boolean>>(() => ({
  writeFailed: false,
  newerVersion: false,
  damaged: false,
}));

export function setStorageProblem(problem: StorageProblem, isPresent: boolean): void {
  if (useStorageStatus.getState()[problem] !== isPresent) {
    useStorageStatus.setState({ [problem]: isPresent });
  }
}

import { useEffect, useState } from "react";

type Outcome<T> = { status: "loaded"; value: T } | { status: "loading" | "failed"; value?: never };

export type Request<T> = Outcome<T> & { retry: () => void };

/** Calls `load` whenever its identity changes. A response to an earlier call is dropped. */
export function useRequest<T>(load: () => Promise<T>): Request<T> {
  const [attempt, setAttempt] = useState(0);
  const [response, setResponse] = useState<{
    load: unknown;
    attempt: number;
    outcome: Outcome<T>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    function settleRequest(outcome: Outcome<T>): void {
      if (isCurrent) setResponse({ load, attempt, outcome });
    }
    load().then(
      (value) => settleRequest({ status: "loaded", value }),
      () => settleRequest({ status: "failed" }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);

  const isSettled = response?.load === load && response.attempt === attempt;
  const outcome: Outcome<T> = isSettled ? response.outcome : { status: "loading" };
  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}

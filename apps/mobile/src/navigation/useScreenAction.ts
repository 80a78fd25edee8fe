import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef, useState } from "react";

/** Covers the delay between a navigation call and the screen losing focus. */
const LOCK_DURATION_MS = 300;

type Action = () => void | Promise<void>;

/**
 * Returns a runner for actions that navigate or save. It ignores a second tap and taps on a
 * screen that is not focused, and passes an action's error to the error boundary.
 */
export function useScreenAction(): (action: Action) => void {
  const navigation = useNavigation();
  const isLocked = useRef(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const releaseLock = useCallback(() => {
    isLocked.current = false;
  }, []);
  useFocusEffect(releaseLock);

  if (failure) throw failure.error;

  return async function runAction(action: Action): Promise<void> {
    if (isLocked.current || !navigation.isFocused()) return;
    isLocked.current = true;
    try {
      await action();
    } catch (error) {
      setFailure({ error });
    }
    setTimeout(releaseLock, LOCK_DURATION_MS);
  };
}

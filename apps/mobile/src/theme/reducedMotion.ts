import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** The system's reduced-motion setting, followed for the lifetime of the app. */
export const useIsMotionReduced = create<boolean>((setIsReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsReduced(isReduced));
  AccessibilityInfo.addEventListener("reduceMotionChanged", (isReduced) => setIsReduced(isReduced));
  return false;
});

import { MIN_TARGET_SIZE } from "@yolluk/tokens";
import { useEffect, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_INTERVAL_MS = 300;

const useLastTap = create<{ point: { x: number; y: number } | null }>(() => ({ point: null }));

export function blockSecondTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A press from a keyboard or screen reader has no position.
  if (pageX && pageY) useLastTap.setState({ point: { x: pageX, y: pageY } });
}

/**
 * Briefly covers the position of the last button press. The second tap of a double tap would
 * otherwise reach whatever has replaced that button: a control on the next screen, the next row's
 * Delete, or a confirmation. Render it last in each window.
 */
export function DoubleTapBlocker(): ReactNode {
  const { point } = useLastTap();

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useLastTap.setState({ point: null }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  const size = MIN_TARGET_SIZE;
  return (
    <View
      collapsable={false}
      style={{
        position: "absolute",
        left: point.x - size / 2,
        top: point.y - size / 2,
        width: size,
        height: size,
      }}
    />
  );
}

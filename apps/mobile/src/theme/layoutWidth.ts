import { MAX_CONTENT_WIDTH } from "@yolluk/tokens";
import { useWindowDimensions } from "react-native";

/** The app's width divided by the font scale, so large text reflows as a narrow phone does. */
export function useLayoutWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
}

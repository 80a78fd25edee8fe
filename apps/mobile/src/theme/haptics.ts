import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

export function playSelectionHaptic(): void {
  if (Platform.OS === "ios") void selectionAsync();
  // Unlike selectionAsync, this needs no VIBRATE permission.
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}

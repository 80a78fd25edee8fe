import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

/** Opens the system share sheet, or copies `message` where there is none. */
export async function shareText(message: string): Promise<"presented" | "copied" | "failed"> {
  try {
    // iOS and Android resolve when the sheet is dismissed; a browser rejects with AbortError.
    await Share.share({ message });
    return "presented";
  } catch (error) {
    if (error instanceof Error && error.name === "AbortError") return "presented";
    const isCopied = await setStringAsync(message).catch(() => false);
    return isCopied ? "copied" : "failed";
  }
}

import { LayoutErrorScreen, ScreenErrorScreen } from "@/features/shell/ErrorScreen";

export { RootLayout as default } from "@/features/shell/RootLayout";

export const ErrorBoundary = LayoutErrorScreen;

// The anchor puts Home behind a screen that was opened by a link.
export const unstable_settings = { anchor: "index", screenErrorBoundary: ScreenErrorScreen };

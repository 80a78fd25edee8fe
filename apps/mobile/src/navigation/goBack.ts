import { router } from "expo-router";

/** Opens Home when the screen came from a link and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function goHome(): void {
  router.dismissTo("/");
}

import type { AdSlot } from "@/services/adSlot";

import { updateSettings, useSettings } from "./settings";

/** Shared by concurrent callers, so that the prompt appears once. */
let pendingConsentRequest: Promise<void> | null = null;

async function requestConsent(adSlot: AdSlot): Promise<void> {
  updateSettings({ trackingConsent: await adSlot.requestTracking() });
}

/** Resolves to whether a banner can be shown, after asking for tracking consent if it never was. */
export async function prepareAds(adSlot: AdSlot): Promise<boolean> {
  if (!(await adSlot.isAvailable())) return false;
  if (useSettings.getState().trackingConsent === null) {
    pendingConsentRequest ??= requestConsent(adSlot).finally(() => {
      pendingConsentRequest = null;
    });
    await pendingConsentRequest;
  }
  return true;
}

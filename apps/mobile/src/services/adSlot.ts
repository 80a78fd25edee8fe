import type { TrackingConsent } from "@yolluk/domain";
import type { ComponentType } from "react";

export interface BannerProps {
  isPersonalised: boolean;
}

export interface AdSlot {
  isAvailable(): Promise<boolean>;
  /** Shows the provider's consent prompt. */
  requestTracking(): Promise<TrackingConsent>;
  Banner: ComponentType<BannerProps>;
}

import type { ReactNode } from "react";
import { Modal } from "react-native";

import { useIsMotionReduced } from "@/theme/reducedMotion";

import { DoubleTapBlocker } from "./DoubleTapBlocker";

interface OverlayProps {
  label: string;
  /** Called for Android's Back button and for Escape. */
  onRequestClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** The native modal window under a dialog or sheet. It is open while mounted. */
export function Overlay({ label, onRequestClose, onShow, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useIsMotionReduced() ? "none" : "fade"}
      aria-label={label}
      onRequestClose={onRequestClose}
      onShow={onShow}
    >
      {children}
      <DoubleTapBlocker />
    </Modal>
  );
}

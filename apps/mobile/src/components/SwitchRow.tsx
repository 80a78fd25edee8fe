import { RADII } from "@yolluk/tokens";
import type { ReactNode } from "react";
import { LayoutAnimation, View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";
import { useIsMotionReduced } from "@/theme/reducedMotion";

import { RowContent } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  testID: string;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one control, which gives the switch a full-size target. */
export function SwitchRow({ testID, label, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();

  function toggleSwitch(): void {
    if (!isMotionReduced) {
      LayoutAnimation.configureNext({ duration: 160, update: { type: "easeInEaseOut" } });
    }
    onChange(!isOn);
  }

  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable testID={testID} role="switch" label={label} isChecked={isOn} onPress={toggleSwitch}>
      <RowContent title={label} trailing={track} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADII.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: palette.onPrimary },
}));

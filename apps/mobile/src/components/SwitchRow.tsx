import { RADII } from "@yolluk/tokens";
import { useEffect, useState, type ReactNode } from "react";
import { Animated, Platform, View } from "react-native";

import { defineStyles } from "@/theme/defineStyles";
import { useIsMotionReduced } from "@/theme/reducedMotion";

import { RowContent } from "./ListRow";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const duration = useIsMotionReduced() ? 0 : 160;
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue,
      duration,
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return animation.stop;
  }, [translateX, toValue, duration]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

interface SwitchRowProps {
  testID: string;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one control, which gives the switch a full-size target. */
export function SwitchRow({ testID, label, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      testID={testID}
      role="switch"
      label={label}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent title={label} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADII.pill, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: palette.onPrimary },
}));

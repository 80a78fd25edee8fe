import AsyncStorage from "@react-native-async-storage/async-storage";
import { RADII, SPACING } from "@yolluk/tokens";
import { reloadAppAsync } from "expo";
import { usePathname } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Dialog, Field, IconButton, ThemedText, Touchable } from "@/components";
import { KEY_PREFIX } from "@/data/storage/keys";
import { defineStyles } from "@/theme/defineStyles";

import { setSwitch, SWITCH_VALUES, useSwitches, type SwitchName } from "./switches";

/** Clears the app's keys only, so the fake store account keeps its purchase. */
async function reinstallApp(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  await reloadAppAsync();
}

function SwitchOptions({ name }: { name: SwitchName }): ReactNode {
  const styles = useStyles();
  const currentValue = useSwitches((switches) => switches[name]);
  return (
    <Field testID={`dev-${name}`} label={name}>
      <View role="radiogroup" aria-label={name} style={styles.options}>
        {SWITCH_VALUES[name].map((value) => (
          <Touchable
            key={value}
            testID={`dev-${name}-${value}`}
            role="radio"
            label={value}
            isChecked={value === currentValue}
            onPress={() => setSwitch(name, value)}
            style={[styles.option, value === currentValue && styles.selected]}
          >
            <ThemedText variant="footnote" color={value === currentValue ? "onPrimary" : "text"}>
              {value}
            </ThemedText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

/** A button in the empty corner of Home that opens the stand-ins' switches. */
export function DevPanel(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  if (usePathname() !== "/") return null;

  return (
    <View style={[styles.anchor, { top: insets.top + SPACING.md }]}>
      <IconButton
        testID="dev-open"
        label="Developer switches"
        icon="flask-outline"
        size={18}
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          testID="dev-panel"
          title="Developer switches"
          actions={[
            {
              testID: "dev-reinstall",
              variant: "danger",
              label: "Reinstall",
              onPress: reinstallApp,
            },
          ]}
          closeLabel="Close"
          onClose={() => setIsOpen(false)}
        >
          {(Object.keys(SWITCH_VALUES) as SwitchName[]).map((name) => (
            <SwitchOptions key={name} name={name} />
          ))}
        </Dialog>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  anchor: {
    position: "absolute",
    right: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.screen,
  },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  option: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: palette.inset,
  },
  selected: { backgroundColor: palette.primary },
}));

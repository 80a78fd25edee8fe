import { countLegs, NUMBER_RULES, type TripOptions } from "@yolluk/domain";
import { FONT_FAMILIES, SPACING } from "@yolluk/tokens";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";

import {
  Card,
  Divider,
  Field,
  RowContent,
  SegmentedPicker,
  Stepper,
  SwitchRow,
  ThemedTextInput,
} from "@/components";
import { defineStyles } from "@/theme/defineStyles";

import type { DaysInput } from "./useDaysInput";

interface TripOptionsCardProps {
  testID: string;
  options: TripOptions;
  daysInput: DaysInput;
  daysInputRef?: Ref<TextInput>;
  onChange: (changes: Partial<TripOptions>) => void;
}

function DaysField({
  testID,
  options,
  daysInput,
  daysInputRef,
  isRevealedOnMount,
}: TripOptionsCardProps & { isRevealedOnMount: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const fieldTestID = `${testID}-days`;

  const stepper = (
    <Stepper
      testID={fieldTestID}
      label={t("trip.days")}
      value={options.daysPerMonth}
      range={NUMBER_RULES.daysPerMonth}
      onChange={(dayCount) => daysInput.setText(String(dayCount))}
    >
      <ThemedTextInput
        ref={daysInputRef}
        testID={fieldTestID}
        label={t("trip.days")}
        inputMode="numeric"
        selectTextOnFocus
        value={daysInput.text}
        onChangeText={daysInput.setText}
        onFocus={() => {
          setIsFocused(true);
          daysInput.beginEditing();
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.daysInput}
      />
    </Stepper>
  );
  return (
    <View style={styles.daysField}>
      <Field
        testID={fieldTestID}
        error={daysInput.error}
        isFocused={isFocused}
        isRevealedOnMount={isRevealedOnMount}
      >
        <RowContent title={t("trip.days")} trailing={stepper} />
      </Field>
    </View>
  );
}

export function TripOptionsCard(props: TripOptionsCardProps): ReactNode {
  const { testID, options, onChange } = props;
  // A commute restored at launch must not scroll the screen.
  const [hasToggledCommute, setHasToggledCommute] = useState(false);
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.tripType}>
        <SegmentedPicker
          label={t("trip.type")}
          options={[
            { value: false, label: t("trip.oneWay"), testID: `${testID}-one-way` },
            { value: true, label: t("trip.roundTrip"), testID: `${testID}-round-trip` },
          ]}
          value={countLegs(options) === 2}
          isDisabled={options.commute}
          onChange={(roundTrip) => onChange({ roundTrip })}
        />
      </View>
      <SwitchRow
        testID={`${testID}-tolls`}
        label={t("trip.includeTolls")}
        isOn={options.includeTolls}
        onChange={(includeTolls) => onChange({ includeTolls })}
      />
      <Divider />
      <SwitchRow
        testID={`${testID}-commute`}
        label={t("trip.commute")}
        isOn={options.commute}
        onChange={(commute) => {
          setHasToggledCommute(true);
          onChange({ commute });
        }}
      />
      {options.commute && (
        <>
          <Divider />
          <DaysField {...props} isRevealedOnMount={hasToggledCommute} />
        </>
      )}
    </Card>
  );
}

const useStyles = defineStyles(() => ({
  tripType: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  daysField: { paddingVertical: SPACING.xs },
  daysInput: { width: 44, textAlign: "center", fontFamily: FONT_FAMILIES.semibold },
}));

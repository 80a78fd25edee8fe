import { parseNumber, type NumberRule } from "@yolluk/domain";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput } from "react-native";

import { describeNumberError } from "@/i18n/numberErrors";

import { Dialog } from "./Dialog";
import { TextField } from "./TextField";

/** An Android modal window cannot take the keyboard until shortly after it is shown. */
const FOCUS_DELAY_MS = 100;

export interface NumberField<Name extends string> {
  name: Name;
  label: string;
  rule: NumberRule;
  initialText: string;
  unit?: string;
  placeholder?: string;
  /** Allows a blank, which is left out of the saved values. */
  isOptional?: boolean;
}

interface NumberDialogProps<Name extends string> {
  testID: string;
  title: string;
  message?: string;
  fields: NumberField<Name>[];
  /** Called only when every field is valid, and followed by `onClose`. */
  onSave: (values: Partial<Record<Name, number>>) => void;
  onClose: () => void;
}

export function NumberDialog<Name extends string>({
  fields,
  onSave,
  ...dialog
}: NumberDialogProps<Name>): ReactNode {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState<Partial<Record<Name, string>>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const firstInput = useRef<TextInput>(null);
  // On iOS, autoFocus ignores selectTextOnFocus, so typing would append to the old number.
  const canAutoFocus = Platform.OS === "web";

  const values: Partial<Record<Name, number>> = {};
  const errors: Partial<Record<Name, string>> = {};
  for (const { name, rule, initialText, isOptional } of fields) {
    const result = parseNumber(editedTexts[name] ?? initialText, rule);
    if (result.ok) values[name] = result.value;
    else if (!isOptional || result.error !== "empty")
      errors[name] = describeNumberError(t, result.error, rule);
  }

  function focusFirstInput(): void {
    if (!canAutoFocus) setTimeout(() => firstInput.current?.focus(), FOCUS_DELAY_MS);
  }

  function submitFields(): void {
    setIsSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    onSave(values);
    dialog.onClose();
  }

  const saveAction = {
    testID: `${dialog.testID}-save`,
    label: t("common.save"),
    onPress: submitFields,
  };
  return (
    <Dialog {...dialog} actions={[saveAction]} onShow={focusFirstInput}>
      {fields.map(({ name, label, rule, initialText, unit, placeholder }, index) => (
        <TextField
          key={name}
          testID={`${dialog.testID}-${name}`}
          label={label}
          unit={unit}
          placeholder={placeholder}
          inputMode={rule.isInteger ? "numeric" : "decimal"}
          ref={index === 0 ? firstInput : undefined}
          autoFocus={index === 0 && canAutoFocus}
          selectTextOnFocus
          value={editedTexts[name] ?? initialText}
          error={isSubmitted ? errors[name] : undefined}
          onChangeText={(text) => setEditedTexts({ ...editedTexts, [name]: text })}
          onSubmitEditing={submitFields}
        />
      ))}
    </Dialog>
  );
}

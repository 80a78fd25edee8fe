import { parseNumber, type NumberRule } from "@yolluk/domain";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { describeNumberError } from "@/i18n/numberErrors";

import { Dialog } from "./Dialog";
import { TextField } from "./TextField";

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

  const values: Partial<Record<Name, number>> = {};
  const errors: Partial<Record<Name, string>> = {};
  for (const { name, rule, initialText, isOptional } of fields) {
    const result = parseNumber(editedTexts[name] ?? initialText, rule);
    if (result.ok) values[name] = result.value;
    else if (!isOptional || result.error !== "empty")
      errors[name] = describeNumberError(t, result.error, rule);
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
    <Dialog {...dialog} actions={[saveAction]}>
      {fields.map(({ name, label, rule, initialText, unit, placeholder }, index) => (
        <TextField
          key={name}
          testID={`${dialog.testID}-${name}`}
          label={label}
          unit={unit}
          placeholder={placeholder}
          inputMode={rule.isInteger ? "numeric" : "decimal"}
          autoFocus={index === 0}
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

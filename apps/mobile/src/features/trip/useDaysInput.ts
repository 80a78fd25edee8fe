import { NUMBER_RULES, parseNumber, type TripOptions } from "@yolluk/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeNumberError } from "@/i18n/numberErrors";

const RULE = NUMBER_RULES.daysPerMonth;

export interface DaysInput {
  text: string;
  /** Set only while commute is on. */
  error: string | undefined;
  beginEditing: () => void;
  setText: (text: string) => void;
}

/**
 * Holds the text of the days field. While it is invalid, the day count is the one from before the
 * edit, so that typing "32" does not leave 3 behind.
 */
export function useDaysInput(
  { daysPerMonth, commute }: TripOptions,
  onChange: (changes: Pick<TripOptions, "daysPerMonth">) => void,
): DaysInput {
  const { t } = useTranslation();
  const [input, setInput] = useState({ text: String(daysPerMonth), dayCount: daysPerMonth });
  const [countBeforeEdit, setCountBeforeEdit] = useState(daysPerMonth);

  // The day count was changed elsewhere, such as in Settings.
  if (input.dayCount !== daysPerMonth)
    setInput({ text: String(daysPerMonth), dayCount: daysPerMonth });

  function setText(text: string): void {
    const result = parseNumber(text, RULE);
    const dayCount = result.ok ? result.value : countBeforeEdit;
    setInput({ text, dayCount });
    onChange({ daysPerMonth: dayCount });
  }

  const parsed = parseNumber(input.text, RULE);
  const error = commute && !parsed.ok ? describeNumberError(t, parsed.error, RULE) : undefined;
  return { text: input.text, error, beginEditing: () => setCountBeforeEdit(daysPerMonth), setText };
}

import { NUMBER_RULES, parseNumber, type TripOptions } from "@yolluk/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeNumberError } from "@/i18n/numberErrors";

export interface DaysInput {
  text: string;
  /** Set only while commute is on. */
  error: string | undefined;
  setText: (text: string) => void;
}

/** Holds the text of the days field. Only a valid day count reaches `onChange`. */
export function useDaysInput(
  options: TripOptions,
  onChange: (changes: Pick<TripOptions, "daysPerMonth">) => void,
): DaysInput {
  const { t } = useTranslation();
  const rule = NUMBER_RULES.daysPerMonth;
  const [input, setInput] = useState({
    text: String(options.daysPerMonth),
    dayCount: options.daysPerMonth,
  });

  // The day count was changed elsewhere, such as in Settings.
  if (input.dayCount !== options.daysPerMonth) {
    setInput({ text: String(options.daysPerMonth), dayCount: options.daysPerMonth });
  }

  function setText(text: string): void {
    const result = parseNumber(text, rule);
    setInput({ text, dayCount: result.ok ? result.value : options.daysPerMonth });
    if (result.ok) onChange({ daysPerMonth: result.value });
  }

  const parsed = parseNumber(input.text, rule);
  const error =
    options.commute && !parsed.ok ? describeNumberError(t, parsed.error, rule) : undefined;
  return { text: input.text, error, setText };
}

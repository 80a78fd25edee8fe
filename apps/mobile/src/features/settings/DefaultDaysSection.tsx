import { NUMBER_RULES } from "@yolluk/domain";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow, NumberDialog, Section } from "@/components";
import { useSettings } from "@/data/settings";
import { setDefaultDays } from "@/data/tripDraft";

export function DefaultDaysSection(): ReactNode {
  const { t } = useTranslation();
  const daysText = String(useSettings((settings) => settings.defaultDays));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t("settings.commute")}>
      <Card>
        <ListRow
          testID="settings-days"
          title={t("settings.defaultDays")}
          value={daysText}
          onPress={() => setIsEditing(true)}
        />
        {isEditing && (
          <NumberDialog
            testID="days-dialog"
            title={t("settings.defaultDays")}
            fields={[
              {
                name: "days",
                label: t("trip.days"),
                rule: NUMBER_RULES.daysPerMonth,
                initialText: daysText,
              },
            ]}
            onSave={({ days }) => {
              if (days !== undefined) setDefaultDays(days);
            }}
            onClose={() => setIsEditing(false)}
          />
        )}
      </Card>
    </Section>
  );
}

import type { Entitlement } from "@yolluk/domain";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import type { i18n } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import {
  Card,
  Divider,
  Icon,
  ListRow,
  RowContent,
  Section,
  showToast,
  Spinner,
} from "@/components";
import { useEntitlement } from "@/data/entitlement";
import { OutcomeNotice } from "@/features/pro/OutcomeNotice";
import { useStoreOperations } from "@/features/pro/useStoreOperations";
import { formatDate } from "@/i18n/dates";
import { joinDetails } from "@/i18n/joinDetails";
import { useScreenAction } from "@/navigation/useScreenAction";

const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

function describePlan({ t, language }: i18n, { productId, expiresAt }: Entitlement): string {
  return joinDetails(
    productId !== null && t(`pro.${productId}.name`),
    expiresAt !== null && t("pro.validUntil", { date: formatDate(expiresAt, language) }),
  );
}

export function ProSection(): ReactNode {
  const { t, i18n: translator } = useTranslation();
  const runAction = useScreenAction();
  const { isPro, entitlement } = useEntitlement();
  const { pendingOperation, outcome, startRestore } = useStoreOperations();
  const planText =
    entitlement && (isPro ? describePlan(translator, entitlement) : t("pro.expired"));

  async function openSubscriptions(): Promise<void> {
    await openURL(SUBSCRIPTIONS_URL).catch(() =>
      showToast({ message: t("pro.outcome.unavailable") }),
    );
  }

  return (
    <Section title={t("pro.title")}>
      <Card>
        <View testID="settings-pro-status" accessible>
          <RowContent
            title={t(isPro ? "pro.activeTitle" : "pro.free")}
            titleVariant="emphasis"
            subtitle={planText ?? undefined}
            trailing={isPro && <Icon name="checkmark-circle" />}
          />
        </View>
        <Divider />
        {!isPro && (
          <>
            <ListRow
              testID="settings-upgrade"
              title={t("pro.upgrade")}
              onPress={() => runAction(() => router.push("/paywall"))}
            />
            <Divider />
          </>
        )}
        <ListRow
          testID="settings-restore"
          title={t("pro.restore")}
          trailing={
            pendingOperation ? <Spinner /> : <Icon name="refresh" size={18} color="textSecondary" />
          }
          onPress={startRestore}
        />
        <Divider />
        <ListRow
          testID="settings-manage"
          title={t("pro.manage")}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={() => runAction(openSubscriptions)}
        />
      </Card>
      {outcome && <OutcomeNotice testID="settings-outcome" outcome={outcome} />}
    </Section>
  );
}

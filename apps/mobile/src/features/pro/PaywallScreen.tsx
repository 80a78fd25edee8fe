import type { ProductId } from "@yolluk/domain";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  Notice,
  RadioRow,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  showToast,
  Spinner,
  StatusMessage,
  ThemedText,
} from "@/components";
import { useEntitlement } from "@/data/entitlement";
import { fetchProducts } from "@/data/purchases";
import { useRequest } from "@/data/useRequest";
import { goBack } from "@/navigation/goBack";
import { useScreenAction } from "@/navigation/useScreenAction";

import { OutcomeNotice } from "./OutcomeNotice";
import { ProBenefits } from "./ProBenefits";
import { useStoreOperations, type StoreOperations } from "./useStoreOperations";

function PurchaseForm({ operations }: { operations: StoreOperations }): ReactNode {
  const { t } = useTranslation();
  const products = useRequest(fetchProducts);
  const [selectedId, setSelectedId] = useState<ProductId>("pro_yearly");
  const isBuying = operations.pendingOperation === "purchase";

  if (products.status === "loading") return <Spinner />;

  const selectedProduct =
    products.value?.find(({ id }) => id === selectedId) ?? products.value?.[0];
  if (!selectedProduct) {
    return (
      <Notice
        testID="paywall-unavailable"
        tone="error"
        message={t("pro.outcome.unavailable")}
        action={{ label: t("common.retry"), onPress: products.retry }}
      />
    );
  }

  return (
    <>
      <Card content="options" role="radiogroup" aria-label={t("pro.plans")}>
        {products.value?.map(({ id, price }) => (
          <RadioRow
            key={id}
            testID={`paywall-product-${id}`}
            title={t(`pro.${id}.name`)}
            subtitle={t(`pro.${id}.terms`)}
            value={price}
            isSelected={id === selectedProduct.id}
            onPress={() => {
              if (!isBuying) setSelectedId(id);
            }}
          />
        ))}
      </Card>
      <Button
        testID="paywall-buy"
        label={t(isBuying ? "pro.buying" : "pro.buy")}
        isBusy={isBuying}
        isDisabled={operations.pendingOperation === "restore"}
        onPress={() => operations.startPurchase(selectedProduct.id)}
      />
      {isBuying && (
        <Button
          testID="paywall-cancel"
          variant="outlined"
          label={t("common.cancel")}
          onPress={operations.cancelWait}
        />
      )}
    </>
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useScreenAction();
  const { isPro } = useEntitlement();
  const operations = useStoreOperations((outcome) => {
    showToast({ message: t(`pro.outcome.${outcome}`) });
    // Does nothing if the user has already left this screen.
    runAction(goBack);
  });

  return (
    <Screen testID="paywall-screen">
      <ScreenHeader testID="paywall" title={t("pro.title")} />
      {isPro ? (
        <StatusMessage
          testID="paywall-active"
          icon="ribbon-outline"
          title={t("pro.activeTitle")}
          message={t("pro.activeMessage")}
        >
          <Button
            testID="paywall-done"
            label={t("common.dismiss")}
            onPress={() => runAction(goBack)}
          />
        </StatusMessage>
      ) : (
        <ScreenBody>
          <ProBenefits />
          <PurchaseForm operations={operations} />
          <Button
            testID="paywall-restore"
            variant="plain"
            label={t("pro.restore")}
            isBusy={operations.pendingOperation === "restore"}
            isDisabled={operations.pendingOperation === "purchase"}
            onPress={operations.startRestore}
          />
          <ThemedText variant="footnote" color="textSecondary" align="center">
            {t("pro.renewal")}
          </ThemedText>
        </ScreenBody>
      )}
      {!isPro && operations.outcome && (
        <ScreenFooter>
          <OutcomeNotice testID="paywall-outcome" outcome={operations.outcome} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Entitlement, ProductId } from "@yolluk/domain";
import dayjs from "dayjs";

import type { Billing, Product } from "@/services/billing";

import type { Switches } from "./switches";
import { waitMs } from "./waitMs";

/** Outside the app's key prefix, so that it survives a reinstall as a store account does. */
const PURCHASE_KEY = "yolluk-dev/purchase";

const PRODUCTS: Product[] = [
  { id: "pro_monthly", price: "₺49,99" },
  { id: "pro_yearly", price: "₺299,99" },
  { id: "pro_lifetime", price: "₺699,99" },
];

const NORMAL_LATENCY_MS = 300;
const SLOW_LATENCY_MS = 6_000;

function getExpiry(productId: ProductId): string | null {
  if (productId === "pro_lifetime") return null;
  return dayjs()
    .add(1, productId === "pro_monthly" ? "month" : "year")
    .toISOString();
}

export function createFakeBilling(mode: Switches["billing"]): Billing {
  const latencyMs = mode === "slow" ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS;

  async function simulateRequest(durationMs: number): Promise<void> {
    await waitMs(durationMs);
    if (mode === "unavailable") throw new Error('Billing switch is "unavailable"');
  }

  function applyMode(entitlement: Entitlement): Entitlement {
    if (mode !== "expired") return entitlement;
    return { ...entitlement, expiresAt: dayjs().subtract(1, "day").toISOString() };
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    await simulateRequest(latencyMs);
    const text = await AsyncStorage.getItem(PURCHASE_KEY);
    return text === null ? null : applyMode(JSON.parse(text));
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await simulateRequest(NORMAL_LATENCY_MS);
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateRequest(latencyMs);
      if (mode === "refused") return { status: "refused" };
      const entitlement = {
        isPro: true,
        productId,
        expiresAt: getExpiry(productId),
        lastVerifiedAt: dayjs().toISOString(),
      };
      await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(entitlement));
      return { status: "purchased", entitlement: applyMode(entitlement) };
    },
  };
}

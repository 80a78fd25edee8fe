import type { Entitlement, ProductId } from "@yolluk/domain";

export interface Product {
  id: ProductId;
  /** Formatted by the store, currency included. */
  price: string;
}

export type PurchaseResult =
  { status: "purchased"; entitlement: Entitlement } | { status: "refused" };

/** Every method rejects when the store is unavailable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May prompt for the store account. Null if that account has no purchase. */
  restore(): Promise<Entitlement | null>;
  /** Never prompts. Null if the account has no purchase. */
  getEntitlement(): Promise<Entitlement | null>;
}

import type { ProductKind } from './entitlement-provider';

/** The product ids to create in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<ProductKind, string> = {
  lifetime: 'mediacontrol.pro.lifetime',
  annual: 'mediacontrol.pro.annual',
  monthly: 'mediacontrol.pro.monthly',
};

/** Longest duration first. */
export const PRODUCT_KINDS: readonly ProductKind[] = ['lifetime', 'annual', 'monthly'];

export function findProductKind(productId: string): ProductKind | undefined {
  return PRODUCT_KINDS.find((kind) => PRODUCT_IDS[kind] === productId);
}

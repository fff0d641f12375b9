import { memoize } from 'es-toolkit/function/memoize';

import type { CryptoModule } from '../../cryptography/crypto-module';
import type { Entitlement } from '../entitlement-provider';
import { findProductKind } from '../products';
import type { IapClient, Store } from '../store';
import { verifySignedTransaction, type Transaction } from './signed-transaction';

interface AppStoreOptions<PublicKey> {
  crypto: CryptoModule<PublicKey>;
  iapClient: IapClient;
  bundleId: string;
  /** SHA-256 of the trusted root certificate, in lower-case hexadecimal. */
  rootFingerprint: string;
  getNowMs: () => number;
}

export function createAppStore<PublicKey>({
  crypto,
  iapClient,
  bundleId,
  rootFingerprint,
  getNowMs,
}: AppStoreOptions<PublicKey>): Store {
  // A verification runs three ECDSA checks on the JavaScript thread.
  const verifyOnce = memoize((jws: string) => verifySignedTransaction(crypto, jws, rootFingerprint));

  return {
    // Sandbox transactions are accepted, because App Review makes them with the production build.
    verifyPurchase({ purchaseToken }) {
      const transaction = purchaseToken ? verifyOnce(purchaseToken) : null;
      return transaction?.bundleId === bundleId ? mapEntitlement(transaction, getNowMs()) : { tier: 'free' };
    },

    // This includes expired renewals, which StoreKit redelivers until they are finished. No product is consumable,
    // so a finished transaction stays restorable.
    listUnfinishedPurchases: () => iapClient.getPendingTransactionsIOS(),

    openSubscriptionManagement: () => iapClient.deepLinkToSubscriptions({}),
  };
}

function mapEntitlement({ productId, expiresDate, revocationDate }: Transaction, nowMs: number): Entitlement {
  const source = findProductKind(productId);
  const isCurrent = source === 'lifetime' || (expiresDate !== undefined && expiresDate > nowMs);
  if (source === undefined || !isCurrent || revocationDate !== undefined) {
    return { tier: 'free' };
  }
  return { tier: 'pro', source, expiresAtMs: expiresDate ?? null };
}

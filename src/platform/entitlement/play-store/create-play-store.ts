import type { Purchase, PurchaseAndroid } from 'expo-iap';

import type { CryptoModule } from '../../cryptography/crypto-module';
import type { Entitlement } from '../entitlement-provider';
import { findProductKind } from '../products';
import type { IapClient, Store } from '../store';
import { parseLicenceKey, verifySignedReceipt, type Receipt } from './signed-receipt';

// The signed JSON uses 0 for purchased and 4 for pending, unlike the Billing Library's PurchaseState constants.
const PURCHASED_STATE = 0;

interface PlayStoreOptions<PublicKey> {
  crypto: CryptoModule<PublicKey>;
  iapClient: IapClient;
  packageName: string;
  licenceKey: string;
}

export function createPlayStore<PublicKey>({
  crypto,
  iapClient,
  packageName,
  licenceKey,
}: PlayStoreOptions<PublicKey>): Store {
  const publicKey = parseLicenceKey(crypto, licenceKey);

  function verifyPurchase(purchase: Purchase): Entitlement {
    if (!isPlayPurchase(purchase) || !purchase.dataAndroid || !purchase.signatureAndroid) {
      return { tier: 'free' };
    }
    const receipt = verifySignedReceipt(crypto, purchase.dataAndroid, purchase.signatureAndroid, publicKey);
    return receipt?.packageName === packageName ? mapEntitlement(receipt) : { tier: 'free' };
  }

  return {
    verifyPurchase,

    openSubscriptionManagement: (productId) =>
      iapClient.deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid: packageName }),

    // Google refunds a purchase that is not acknowledged within three days, which is correct for one that grants nothing.
    async listUnfinishedPurchases() {
      const purchases = await iapClient.getAvailablePurchases();
      return purchases
        .filter(isPlayPurchase)
        .filter((purchase) => purchase.isAcknowledgedAndroid !== true && verifyPurchase(purchase).tier === 'pro');
    },
  };
}

function isPlayPurchase(purchase: Purchase): purchase is PurchaseAndroid {
  return purchase.store === 'google';
}

// A receipt states no expiry: the Play Store stops listing a purchase once it has lapsed or been revoked.
function mapEntitlement({ productId, purchaseState }: Receipt): Entitlement {
  const source = findProductKind(productId);
  if (source === undefined || purchaseState !== PURCHASED_STATE) {
    return { tier: 'free' };
  }
  return { tier: 'pro', source, expiresAtMs: null };
}

import * as crypto from 'node:crypto';

import type { Purchase } from 'expo-iap';

import { createFakeIapClient, createPurchase } from '@test/store/fake-iap-client';

import type { Store } from '../store';
import { createPlayStore } from './create-play-store';

const RECEIPT = { packageName: 'com.example.app', productId: 'mediacontrol.pro.annual', purchaseState: 0 };

const licenceKeyPair = crypto.generateKeyPairSync('rsa', { modulusLength: 2048 });

function createStore(availablePurchases: Purchase[] = []): Store {
  const iapClient = createFakeIapClient();
  iapClient.getAvailablePurchases.mockResolvedValue(availablePurchases);
  const licenceKey = licenceKeyPair.publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
  return createPlayStore({ crypto, iapClient, packageName: RECEIPT.packageName, licenceKey });
}

function createSignedPurchase(receipt: object, privateKey = licenceKeyPair.privateKey): Purchase {
  const dataAndroid = JSON.stringify(receipt);
  const signatureAndroid = crypto.sign('sha1', Buffer.from(dataAndroid), privateKey).toString('base64');
  return createPurchase({ dataAndroid, signatureAndroid });
}

describe('verifyPurchase', () => {
  test('grants the product that the signed receipt names', () => {
    const purchase = { ...createSignedPurchase(RECEIPT), productId: 'mediacontrol.pro.lifetime' };

    expect(createStore().verifyPurchase(purchase)).toEqual({ tier: 'pro', source: 'annual', expiresAtMs: null });
  });

  test.each([
    ['a purchase in another app', { packageName: 'com.example.other' }],
    ['an unknown product', { productId: 'mediacontrol.tip' }],
    ['a refunded purchase', { purchaseState: 2 }],
    ['a pending purchase', { purchaseState: 4 }],
  ])('refuses %s', (_description, overrides) => {
    const purchase = createSignedPurchase({ ...RECEIPT, ...overrides });

    expect(createStore().verifyPurchase(purchase)).toEqual({ tier: 'free' });
  });

  test.each([
    [
      'a receipt that was changed after signing',
      { dataAndroid: JSON.stringify(RECEIPT).replace('annual', 'lifetime') },
    ],
    ['a missing signature', { signatureAndroid: null }],
    ['a malformed signature', { signatureAndroid: 'not Base64' }],
  ])('refuses %s', (_description, overrides) => {
    const purchase = { ...createSignedPurchase(RECEIPT), ...overrides };

    expect(createStore().verifyPurchase(purchase)).toEqual({ tier: 'free' });
  });

  test('refuses a signature by another key', () => {
    const { privateKey } = crypto.generateKeyPairSync('rsa', { modulusLength: 2048 });

    expect(createStore().verifyPurchase(createSignedPurchase(RECEIPT, privateKey))).toEqual({ tier: 'free' });
  });
});

describe('listUnfinishedPurchases', () => {
  test('lists a verified purchase that is not acknowledged', async () => {
    const purchase = { ...createSignedPurchase(RECEIPT), isAcknowledgedAndroid: false };

    expect(await createStore([purchase]).listUnfinishedPurchases()).toEqual([purchase]);
  });

  test.each([
    ['an acknowledged purchase', { ...createSignedPurchase(RECEIPT), isAcknowledgedAndroid: true }],
    ['a pending purchase', createSignedPurchase({ ...RECEIPT, purchaseState: 4 })],
    ['an unsigned purchase', createPurchase()],
  ])('omits %s', async (_description, purchase) => {
    expect(await createStore([purchase]).listUnfinishedPurchases()).toEqual([]);
  });
});

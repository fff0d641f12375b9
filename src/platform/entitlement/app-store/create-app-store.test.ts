import * as crypto from 'node:crypto';

import {
  createExtension,
  createSigningChain,
  encodeJsonSegment,
  LEAF_OID,
  signTransaction,
  wrapExtension,
} from '@test/store/app-store-signing';
import { createFakeIapClient, createPurchase } from '@test/store/fake-iap-client';

import type { Entitlement } from '../entitlement-provider';
import { createAppStore } from './create-app-store';

const NOW_MS = Date.parse('2027-01-09');
const BUNDLE_ID = 'com.example.app';
const LIFETIME = { bundleId: BUNDLE_ID, productId: 'mediacontrol.pro.lifetime', signedDate: Date.parse('2027-01-01') };
const MONTHLY = { ...LIFETIME, productId: 'mediacontrol.pro.monthly', expiresDate: Date.parse('2027-02-01') };

const chain = createSigningChain();
const otherChain = createSigningChain();
const options = {
  crypto,
  iapClient: createFakeIapClient(),
  bundleId: BUNDLE_ID,
  rootFingerprint: chain.rootFingerprint,
};

function verifyJws(jws: string | null, rootFingerprint = chain.rootFingerprint): Entitlement {
  const store = createAppStore({ ...options, rootFingerprint, getNowMs: () => NOW_MS });
  return store.verifyPurchase(createPurchase({ store: 'apple', purchaseToken: jws }));
}

describe('transaction', () => {
  test('grants a lifetime purchase with no expiry', () => {
    expect(verifyJws(signTransaction(LIFETIME, chain))).toEqual({ tier: 'pro', source: 'lifetime', expiresAtMs: null });
  });

  test('grants a subscription until its expiry', () => {
    expect(verifyJws(signTransaction(MONTHLY, chain))).toEqual({
      tier: 'pro',
      source: 'monthly',
      expiresAtMs: MONTHLY.expiresDate,
    });
  });

  test.each([
    ['an expired subscription', { ...MONTHLY, expiresDate: NOW_MS }],
    ['a subscription without an expiry', { ...MONTHLY, expiresDate: undefined }],
    ['a revoked purchase', { ...LIFETIME, revocationDate: Date.parse('2027-01-02') }],
    ['a purchase in another app', { ...LIFETIME, bundleId: 'com.example.other' }],
    ['an unknown product', { ...MONTHLY, productId: 'mediacontrol.tip' }],
  ])('refuses %s', (_description, payload) => {
    expect(verifyJws(signTransaction(payload, chain))).toEqual({ tier: 'free' });
  });

  test('refuses a subscription that expires after it was first verified', () => {
    const getNowMs = jest.fn(() => NOW_MS);
    const store = createAppStore({ ...options, getNowMs });
    const purchase = createPurchase({ store: 'apple', purchaseToken: signTransaction(MONTHLY, chain) });
    store.verifyPurchase(purchase);

    getNowMs.mockReturnValue(MONTHLY.expiresDate);

    expect(store.verifyPurchase(purchase)).toEqual({ tier: 'free' });
  });
});

describe('signature', () => {
  test('refuses a payload that was changed after signing', () => {
    const tamperedJws = signTransaction(MONTHLY, chain).replace(
      encodeJsonSegment(MONTHLY),
      encodeJsonSegment(LIFETIME),
    );

    expect(verifyJws(tamperedJws)).toEqual({ tier: 'free' });
  });

  test("refuses a signature by a key other than the leaf's", () => {
    const jws = signTransaction(LIFETIME, { ...chain, leafPrivateKey: otherChain.leafPrivateKey });

    expect(verifyJws(jws)).toEqual({ tier: 'free' });
  });

  test('refuses a DER-encoded signature', () => {
    expect(verifyJws(signTransaction(LIFETIME, chain, 'der'))).toEqual({ tier: 'free' });
  });

  test.each(['==', '\n'])('refuses a signature with the suffix %j', (suffix) => {
    expect(verifyJws(`${signTransaction(LIFETIME, chain)}${suffix}`)).toEqual({ tier: 'free' });
  });

  test('refuses an unsigned token', () => {
    expect(verifyJws(`${encodeJsonSegment({ alg: 'none' })}.${encodeJsonSegment(LIFETIME)}.`)).toEqual({
      tier: 'free',
    });
  });

  test.each([null, '', '2000000001', 'a.b.c'])('refuses the malformed token %p', (jws) => {
    expect(verifyJws(jws)).toEqual({ tier: 'free' });
  });
});

describe('certificate chain', () => {
  test.each([
    ['another root', otherChain],
    ['an intermediate that the root did not sign', { ...otherChain, rootDer: chain.rootDer }],
    [
      'a leaf that the intermediate did not sign',
      { ...otherChain, rootDer: chain.rootDer, intermediateDer: chain.intermediateDer },
    ],
  ])('refuses %s', (_description, signingChain) => {
    expect(verifyJws(signTransaction(LIFETIME, signingChain))).toEqual({ tier: 'free' });
  });

  test.each([
    ["a leaf without Apple's extension", { leafExtensions: [createExtension('1.2.3')] }],
    ['a leaf without extensions', { leafExtensions: [] }],
    [
      "a leaf with Apple's extension only inside the value of another",
      { leafExtensions: [wrapExtension('1.2.3', createExtension(LEAF_OID))] },
    ],
    ["an intermediate without Apple's extension", { intermediateExtensions: [createExtension('1.2.3')] }],
    ['certificates that expired before signedDate', { notAfter: new Date('2026-12-31') }],
    ['certificates that became valid after signedDate', { notBefore: new Date('2027-01-02') }],
  ])('refuses %s', (_description, chainOptions) => {
    const invalidChain = createSigningChain(chainOptions);

    expect(verifyJws(signTransaction(LIFETIME, invalidChain), invalidChain.rootFingerprint)).toEqual({ tier: 'free' });
  });

  test("accepts a leaf with Apple's extension after another", () => {
    const validChain = createSigningChain({ leafExtensions: [createExtension('1.2.3'), createExtension(LEAF_OID)] });

    expect(verifyJws(signTransaction(LIFETIME, validChain), validChain.rootFingerprint).tier).toBe('pro');
  });

  test('accepts certificates that expired after signedDate', () => {
    const expiredChain = createSigningChain({ notAfter: new Date('2027-01-02') });

    expect(verifyJws(signTransaction(LIFETIME, expiredChain), expiredChain.rootFingerprint).tier).toBe('pro');
  });
});

import { memoize } from 'es-toolkit/function/memoize';
import { invariant } from 'es-toolkit/util/invariant';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { GetMessages, Messages } from './define-messages';
import de from './dist/de.arb';
import en from './dist/en.arb';
import es from './dist/es.arb';
import fr from './dist/fr.arb';
import type { Locale } from './locales';

/** `withMessageAssets` writes these files from the catalogue whenever Metro starts. */
const ASSETS: Record<Locale, Asset> = {
  en: Asset.fromModule(en),
  fr: Asset.fromModule(fr),
  es: Asset.fromModule(es),
  de: Asset.fromModule(de),
};

function readMessages(locale: Locale): Messages {
  const { localUri } = ASSETS[locale];
  invariant(localUri, `The message asset of locale ${locale} has no localUri`);
  return JSON.parse(new File(localUri).textSync()) as Messages;
}

/** Makes every locale's file readable, which on Android copies it out of the APK. A locale is parsed on first use. */
export async function loadMessageAssets(): Promise<GetMessages> {
  await Promise.all(Object.values(ASSETS).map((asset) => asset.downloadAsync()));
  return memoize(readMessages);
}

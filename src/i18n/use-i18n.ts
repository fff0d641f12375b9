import { createContext, use } from 'react';

import type { I18n } from './create-i18n';

export const I18nContext = createContext<I18n | undefined>(undefined);

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (i18n === undefined) {
    throw new Error('useI18n requires an I18nProvider');
  }
  return i18n;
}

import { z } from '@media-control/tree-shaken/zod';

import type { FormatMessage } from '@/i18n/catalog';

import { normalisePassphrase } from '../format/encryption-key';

export const MIN_PASSPHRASE_LENGTH = 8;

const CHARACTER_CLASSES = [/[a-z]/, /[A-Z]/, /\d/, /[^a-zA-Z\d]/];
const FAIR_SCORE = 14;
const STRONG_SCORE = 21;

export type PassphraseStrength = 'tooShort' | 'weak' | 'fair' | 'strong';

export interface PassphraseValues {
  passphrase: string;
  confirmation: string;
}

/** A hint from length and variety. It has no dictionary, so it cannot recognise a common phrase. */
export function estimateStrength(passphrase: string): PassphraseStrength {
  const characters = Array.from(normalisePassphrase(passphrase));
  if (characters.length < MIN_PASSPHRASE_LENGTH) {
    return 'tooShort';
  }
  const lengthWithoutRepetition = Math.min(characters.length, 2 * new Set(characters).size);
  const isNumeric = /^\d+$/.test(passphrase);
  const classCount = CHARACTER_CLASSES.filter((pattern) => pattern.test(passphrase)).length;
  const score = lengthWithoutRepetition / (isNumeric ? 2 : 1) + classCount;
  if (score < FAIR_SCORE) {
    return 'weak';
  }
  return score < STRONG_SCORE ? 'fair' : 'strong';
}

export function createPassphraseSchema(formatMessage: FormatMessage): z.ZodType<PassphraseValues, PassphraseValues> {
  return z
    .object({ passphrase: z.string(), confirmation: z.string() })
    .refine(({ passphrase }) => estimateStrength(passphrase) !== 'tooShort', {
      path: ['passphrase'],
      error: formatMessage('passphrase.tooShort', { count: MIN_PASSPHRASE_LENGTH }),
    })
    .refine(({ passphrase, confirmation }) => normalisePassphrase(passphrase) === normalisePassphrase(confirmation), {
      path: ['confirmation'],
      error: formatMessage('passphrase.mismatch'),
    });
}

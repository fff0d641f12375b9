import { z } from '@media-control/tree-shaken/zod';
import { unescape } from 'es-toolkit/string/unescape';

import { makeOptional } from '../../parsing/tolerant-schemas';

function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<br\s*\/?>/gi, '\n')
    .replace(/<\/(p|div|li|h\d)>\s*/gi, '\n\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&nbsp;/g, ' ')
    .replace(/\n{3,}/g, '\n\n');
  return unescape(text).trim();
}

/** A description that may be HTML, as plain text. */
export const descriptionSchema = makeOptional(z.string().transform(convertHtmlToText).pipe(z.string().min(1)));

export function joinNames(names: string[]): string | undefined {
  return names.length === 0 ? undefined : names.join(', ');
}

/** The year that a date starts with. Calibre's value for an unknown date, the year 0101, does not match. */
export const yearSchema = makeOptional(
  z
    .string()
    .regex(/^[12]\d{3}/)
    .transform((date) => Number(date.slice(0, 4))),
);

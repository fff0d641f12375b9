import { z } from '@media-control/tree-shaken/zod';

// A version 1 info hash in hexadecimal or Base32, or a version 2 multihash.
const MAGNET_LINK_PATTERN = /^magnet:\?(?:.*&)?xt=urn:(?:btih:(?:[\da-f]{40}|[a-z2-7]{32})|btmh:[\da-f]{68})(?:&.*)?$/i;

// Clients read a line break as the separator of several links.
const webLinkSchema = z
  .string()
  .regex(/^https?:\/\/\S+$/i)
  .pipe(z.url());

export const downloadLinkSchema = z
  .string()
  .trim()
  .pipe(z.union([z.string().regex(MAGNET_LINK_PATTERN), webLinkSchema]));

export function isMagnetLink(link: string): boolean {
  return /^\s*magnet:/i.test(link);
}

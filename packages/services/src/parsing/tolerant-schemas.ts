import { z } from '@media-control/tree-shaken/zod';

/** A field that a row is usable without: a missing, null or malformed value becomes undefined. */
export function makeOptional<Output>(schema: z.ZodType<Output>): z.ZodCatch<z.ZodOptional<z.ZodType<Output>>> {
  return schema.optional().catch(undefined);
}

/** An array that leaves out the rows that do not match `rowSchema`, so that one bad row never fails a list. */
export function makeRowList<Output>(rowSchema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z.array(makeOptional(rowSchema)).transform((rows) => rows.filter((row) => row !== undefined));
}

/** A `makeRowList` field that is empty when it is missing or null. */
export function makeOptionalList<Output>(rowSchema: z.ZodType<Output>): z.ZodCatch<z.ZodType<Output[]>> {
  return makeRowList(rowSchema).catch(() => []);
}

/** A boolean that is false when it is missing, null or malformed. */
export const flagSchema = z.boolean().catch(false);

/** Text, where servers send an empty string for "none". */
export const optionalTextSchema = makeOptional(z.string().min(1));

/** A number, where servers send 0 for "unknown". */
export const optionalPositiveSchema = makeOptional(z.number().positive());

/** A number, where servers send a negative value for "unknown". */
export const optionalNonNegativeSchema = makeOptional(z.number().nonnegative());

/** An ISO 8601 timestamp, as epoch milliseconds. */
export const timestampMsSchema = z.string().transform(Date.parse).pipe(z.number());

/** A non-negative number that the server sends as decimal text. */
export const optionalDecimalTextSchema = makeOptional(
  z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .transform(Number),
);

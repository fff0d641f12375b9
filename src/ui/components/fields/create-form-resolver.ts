import type { z } from '@media-control/tree-shaken/zod';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { type FieldErrors, type FieldValues, type Resolver, set } from 'react-hook-form';

/**
 * Validates a form with `schema`, and reports the first issue of each field.
 * Under Metro, @hookform/resolvers would add a second copy of react-hook-form to the bundle.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of uniqBy(result.error.issues, (issue) => issue.path.join('.'))) {
      set(errors, path.join('.'), { type: code, message });
    }
    return { values: {}, errors };
  };
}

import { z } from '@media-control/tree-shaken/zod';

import { createFormResolver } from './create-form-resolver';

const schema = z.object({
  name: z.string().trim().min(1, 'Enter a name').min(3, 'Too short'),
  headers: z.array(z.object({ value: z.string().min(1, 'Enter a value') })),
});

function resolveForm(overrides: Partial<z.input<typeof schema>>) {
  const values = { name: 'Radarr', headers: [], ...overrides };
  return createFormResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

test('returns the parsed values of a valid form', () => {
  expect(resolveForm({ name: ' Radarr ' })).toEqual({ values: { name: 'Radarr', headers: [] }, errors: {} });
});

test('reports only the first issue of a field', () => {
  expect(resolveForm({ name: '' })).toMatchObject({ errors: { name: { message: 'Enter a name' } } });
});

test('reports an issue of an array element at its index', () => {
  const result = resolveForm({ headers: [{ value: 'token' }, { value: '' }] });

  expect(result).toHaveProperty('errors.headers.1.value.message', 'Enter a value');
});

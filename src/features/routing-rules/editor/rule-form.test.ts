import { createRoutingRule } from '@test/factories/requests';

import { createRuleInput, ruleFormSchema } from './rule-form';

const VALID_INPUT = createRuleInput(createRoutingRule(), 'found');

test.each([
  ['', null],
  ['2020', 2020],
])('reads the minimum year "%s" as %s', (minYear, expected) => {
  expect(ruleFormSchema.parse({ ...VALID_INPUT, minYear }).minYear).toBe(expected);
});

test.each([{ name: '  ' }, { minYear: '20' }, { minYear: '2e3' }, { minYear: '9999' }, { target: null }])(
  'rejects %j',
  (input) => {
    expect(ruleFormSchema.safeParse({ ...VALID_INPUT, ...input }).success).toBe(false);
  },
);

test.each([
  ['serverMissing', null],
  ['profileMissing', { serverId: 1, qualityProfileId: null }],
] as const)('with %s the editor starts from the target %j', (resolutionKind, expected) => {
  const rule = createRoutingRule({ serverId: 1, qualityProfileId: 9 });

  expect(createRuleInput(rule, resolutionKind).target).toEqual(expected);
});

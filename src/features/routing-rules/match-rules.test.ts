import { createCatalogTitle, createRequestTarget, createRoutingRule } from '@test/factories/requests';

import { findMatchingRule, resolveRuleTarget } from './match-rules';

const TARGET_LIST = {
  serviceId: 'seerr',
  targets: [createRequestTarget({ serverId: 0, profiles: [{ id: 4, name: 'HD-1080p' }] })],
};

describe('findMatchingRule', () => {
  test.each([
    ['the minimum year itself', { minYear: 2020 }, { year: 2020 }],
    ['the original language', { language: 'ko' }, { originalLanguage: 'ko' }],
    ['Cantonese as Chinese', { language: 'zh' }, { originalLanguage: 'cn' }],
  ])('matches %s', (_, conditions, title) => {
    const rule = createRoutingRule(conditions);

    expect(findMatchingRule([rule], createCatalogTitle(title), TARGET_LIST)).toBe(rule);
  });

  test.each([
    ['another media type', { mediaType: 'tv' }, { mediaType: 'movie' }],
    ['an earlier year', { minYear: 2020 }, { year: 2019 }],
    ['an unknown year', { minYear: 2020 }, { year: undefined }],
    ['only one of two conditions', { language: 'ko', minYear: 2020 }, { originalLanguage: 'en', year: 2024 }],
  ] as const)('does not match %s', (_, conditions, title) => {
    expect(findMatchingRule([createRoutingRule(conditions)], createCatalogTitle(title), TARGET_LIST)).toBeUndefined();
  });

  test('returns the first of several matching rules', () => {
    const rules = [createRoutingRule({ name: 'First' }), createRoutingRule({ name: 'Second' })];

    expect(findMatchingRule(rules, createCatalogTitle(), TARGET_LIST)?.name).toBe('First');
  });

  test('skips a rule whose target is gone', () => {
    const rules = [createRoutingRule({ name: 'First', serverId: 9 }), createRoutingRule({ name: 'Second' })];

    expect(findMatchingRule(rules, createCatalogTitle(), TARGET_LIST)?.name).toBe('Second');
  });
});

describe('resolveRuleTarget', () => {
  test.each([
    [{ serverId: 0, qualityProfileId: 4 }, 'found'],
    [{ serverId: 9 }, 'serverMissing'],
    [{ serviceId: 'removed-seerr' }, 'serverMissing'],
    [{ qualityProfileId: 9 }, 'profileMissing'],
  ])('resolves %j as %s', (target, expectedKind) => {
    expect(resolveRuleTarget(createRoutingRule(target), TARGET_LIST).kind).toBe(expectedKind);
  });

  test('keeps a rule whose server cannot list its profiles', () => {
    const targetList = { ...TARGET_LIST, targets: [createRequestTarget({ profiles: [] })] };

    expect(resolveRuleTarget(createRoutingRule({ qualityProfileId: 4 }), targetList).kind).toBe('found');
  });
});

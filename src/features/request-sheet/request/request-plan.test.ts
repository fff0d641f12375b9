import {
  createCatalogSeason,
  createCatalogTitle,
  createRequestPermissions,
  createRequestTarget,
  createRoutingRule,
} from '@test/factories/requests';
import { createMediaRequest } from '@test/factories/title-records';

import { createInitialInput, findTargetMismatch, planRequest, type RequestContext } from './request-plan';

const ANIME_TARGET = createRequestTarget({ serverId: 0, isDefault: false });
const DEFAULT_TARGET = createRequestTarget({ serverId: 1 });
const TARGET_4K = createRequestTarget({ serverId: 2, is4k: true });
const TARGETS = [ANIME_TARGET, DEFAULT_TARGET, TARGET_4K];

function planInitialRequest(overrides: Partial<RequestContext>) {
  const context: RequestContext = {
    serviceId: 'seerr',
    title: createCatalogTitle(),
    permissions: createRequestPermissions(),
    targets: TARGETS,
    rules: [],
    is4k: false,
    ...overrides,
  };
  return planRequest(context, createInitialInput(context));
}

describe('the initial request', () => {
  test('has the default server and no profile when no rule matches', () => {
    expect(planInitialRequest({ rules: [] }).request).toMatchObject({
      serverId: DEFAULT_TARGET.serverId,
      profileId: undefined,
    });
  });

  test('has the server and profile of the matching rule', () => {
    const rules = [createRoutingRule({ serverId: 0, qualityProfileId: 4 })];

    expect(planInitialRequest({ rules }).request).toMatchObject({ serverId: 0, profileId: 4 });
  });

  test('is for 4K when a rule picks a 4K server', () => {
    const rules = [createRoutingRule({ serverId: TARGET_4K.serverId })];

    expect(planInitialRequest({ rules }).request?.is4k).toBe(true);
  });

  test('stays 4K despite a rule for a regular server', () => {
    const rules = [createRoutingRule({ serverId: ANIME_TARGET.serverId })];

    expect(planInitialRequest({ rules, is4k: true }).request?.serverId).toBe(TARGET_4K.serverId);
  });

  test.each([
    ['the 4K copy exists', { title: createCatalogTitle({ availability4k: 'available' }) }],
    [
      'the user may not request 4K',
      { permissions: createRequestPermissions({ canRequest4k: { movie: false, tv: false } }) },
    ],
  ])('skips a rule for a 4K server when %s', (_, context) => {
    const rules = [createRoutingRule({ serverId: TARGET_4K.serverId })];

    expect(planInitialRequest({ ...context, rules }).request?.serverId).toBe(DEFAULT_TARGET.serverId);
  });

  test.each([
    [false, [2]],
    [true, [1, 2]],
  ])('with is4k %s has the seasons which that copy lacks', (is4k, expectedSeasons) => {
    const seasons = [
      createCatalogSeason({ seasonNumber: 1, availability: 'available' }),
      createCatalogSeason({ seasonNumber: 2 }),
    ];
    const title = createCatalogTitle({ mediaType: 'tv', seasons });

    expect(planInitialRequest({ title, is4k }).request?.seasons).toEqual(expectedSeasons);
  });

  test.each([
    ['nothingToRequest', { title: createCatalogTitle({ availability: 'pending' }) }],
    ['blocklisted', { title: createCatalogTitle({ availability: 'blocklisted' }) }],
    ['notPermitted', { permissions: createRequestPermissions({ canRequest: { movie: false, tv: true } }) }],
  ])('is blocked with %s', (expected, context) => {
    expect(planInitialRequest(context).submitBlock).toBe(expected);
  });
});

describe('a reply without a server id', () => {
  const storedRequest = createMediaRequest({ serverId: undefined });

  test('is a mismatch when another server than the default was chosen', () => {
    const sentRequest = createMediaRequest({ serverId: ANIME_TARGET.serverId });

    expect(findTargetMismatch(TARGETS, sentRequest, storedRequest)).toEqual({
      expected: ANIME_TARGET,
      actual: DEFAULT_TARGET,
    });
  });

  test('is no mismatch when the default was chosen', () => {
    const sentRequest = createMediaRequest({ serverId: DEFAULT_TARGET.serverId });

    expect(findTargetMismatch(TARGETS, sentRequest, storedRequest)).toBeUndefined();
  });
});

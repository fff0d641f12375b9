import { expect } from '@playwright/test';

import { PHONE_VIEWPORT } from '@test/browser/chromium';
import { test } from '@test/screenshots/scene-fixtures';

import { findViolations } from './find-violations';
import { listRoutes } from './list-routes';
import { ROUTE_GROUPS } from './route-groups';
import { visitRoute } from './visit-route';

// The light theme has the lowest contrast ratios.
test.use({ device: { viewport: PHONE_VIEWPORT, deviceScaleFactor: 1, locale: 'en', colorSchemes: ['light'] } });

test('ROUTE_GROUPS visits every route file', () => {
  const visitedRoutes = ROUTE_GROUPS.flatMap(({ visits }) => visits.map(({ route }) => route));

  expect(new Set(visitedRoutes)).toEqual(new Set(listRoutes()));
});

for (const { name, scene, visits } of ROUTE_GROUPS) {
  test(`the ${name} routes have no serious accessibility violation`, async ({ page, openScene }) => {
    test.slow();
    const context = await openScene(scene);

    for (const visit of visits) {
      await test.step(visit.route, async () => {
        await visitRoute(visit, context);

        expect.soft(await findViolations(page), `Violations in ${visit.route}`).toEqual([]);
      });
    }
  });
}

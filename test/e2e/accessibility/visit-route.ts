import { expect, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import {
  createPattern,
  getTopScreen,
  type Label,
  runSteps,
  type Step,
  type StepContext,
  waitForContent,
} from '@test/screenshots/steps';

export interface RouteVisit {
  /** A path of `listRoutes`. */
  route: string;
  /** Lead from the previous visit to the route. By default, `route` is opened as a link. */
  steps?: Step[];
  /** The path of a route that redirects, or that matches any URL. */
  expectedPath?: string;
  /** The start of a text that the screen shows once it has its content. */
  content: Label;
}

/** Navigates inside the running app, which is several times faster than a launch. */
export function openLink(url: string): Step {
  return ({ page }) =>
    page.evaluate((linkUrl) => {
      history.pushState(null, '', linkUrl);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
}

function expectPath(page: Page, routePath: string): Promise<void> {
  const segments = routePath.split('/').map((segment) => (segment.startsWith('[') ? '[^/]+' : escapeRegExp(segment)));
  return expect.poll(() => new URL(page.url()).pathname).toMatch(new RegExp(`^${segments.join('/')}$`));
}

/** Opens the route, and fails unless it shows its content. */
export async function visitRoute(visit: RouteVisit, context: StepContext): Promise<void> {
  const { route, steps = [openLink(route)], expectedPath = route, content } = visit;
  const contentText = getTopScreen(context.page).getByText(createPattern(context, content, 'prefix'));

  await runSteps(steps, context);
  await expect(contentText.filter({ visible: true })).not.toHaveCount(0);
  // A pointer left over a control would show its hover state.
  await context.page.mouse.move(0, 0);
  await waitForContent(context);
  await expectPath(context.page, expectedPath);
}

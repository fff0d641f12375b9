import { expect, type Locator, type Page, type Request } from '@playwright/test';
import { range } from 'es-toolkit/math/range';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { invariant } from 'es-toolkit/util/invariant';

import type { FormatMessage, MessageId, MessageValues } from '@/i18n/catalog';
import type { FakeServiceType } from '@dev/fake-services/fake-stack';
import type { Availability } from '@dev/fake-services/service-server';
import type { StackState } from '@dev/fake-services/state/stack-state';
import type { Fixtures } from '@test/browser/fixtures';

const PRESSABLE_ROLES = ['button', 'tab', 'menuitem', 'switch', 'radio'] as const;
/** The preview passes each downloaded image through IndexedDB, which a test cannot observe. */
const IMAGE_STORAGE_DELAY_MS = 250;
const SWIPE_DISTANCE_PX = 180;
const SWIPE_STEP_PX = 15;

export interface StepContext extends Pick<Fixtures, 'fakeServices' | 'servers'> {
  page: Page;
  formatMessage: FormatMessage;
  pendingRequests: Set<Request>;
  /** The server of the scene's `standaloneFake`. */
  standaloneServer: { availability: Availability };
  /** `url` defaults to the scene's. */
  launchApp: (url?: string) => Promise<void>;
}

export type Step = (context: StepContext) => Promise<void> | void;

/** A message, a message with its values, or a pattern for text that is not translated, such as a title. */
export type Label = MessageId | [MessageId, MessageValues] | RegExp;

export function createPattern({ formatMessage }: StepContext, label: Label, extent: 'whole' | 'prefix'): RegExp {
  if (label instanceof RegExp) {
    return label;
  }
  const text = typeof label === 'string' ? formatMessage(label) : formatMessage(...label);
  const source = escapeRegExp(text).replaceAll(/\s/g, '\\s');
  return new RegExp(extent === 'whole' ? `^${source}$` : `^${source}`);
}

/** Prefers a control whose whole name is `label`, and then the last one, since overlays are last in the document. */
async function findControl(context: StepContext, label: Label): Promise<Locator> {
  const getControls = (name: RegExp) =>
    PRESSABLE_ROLES.map((role) => context.page.getByRole(role, { name })).reduce((union, next) => union.or(next));
  const prefixMatch = getControls(createPattern(context, label, 'prefix')).last();
  const wholeMatch = getControls(createPattern(context, label, 'whole')).last();
  await prefixMatch.waitFor();
  return (await wholeMatch.isVisible()) ? wholeMatch : prefixMatch;
}

/** Presses the button, tab, menu item, switch or radio button whose name is or starts with `label`. */
export function pressControl(label: Label): Step {
  return async (context) => (await findControl(context, label)).click();
}

export function fillField(label: Label, value: string): Step {
  return (context) => context.page.getByRole('textbox', { name: createPattern(context, label, 'whole') }).fill(value);
}

export function enterQuery(query: string): Step {
  return ({ page }) => page.getByRole('searchbox').fill(query);
}

function getText(context: StepContext, label: Label): Locator {
  return context.page
    .getByText(createPattern(context, label, 'prefix'))
    .filter({ visible: true })
    .last();
}

/** For a text that moves or disappears, such as a toast's, to which `revealText` cannot scroll. */
export function waitForText(label: Label): Step {
  return (context) => getText(context, label).waitFor();
}

export function waitForTextRemoval(label: Label): Step {
  return (context) => getText(context, label).waitFor({ state: 'detached' });
}

/** Waits for a text that starts with `label`, and scrolls to it if it is outside the viewport. */
export function revealText(label: Label): Step {
  return (context) => getText(context, label).scrollIntoViewIfNeeded();
}

/** Swipes a row to the left. It sends touch events, because a mouse drag would also press the row. */
export function swipeRow(label: Label): Step {
  return async (context) => {
    const box = await (await findControl(context, label)).boundingBox();
    invariant(box, `Row ${createPattern(context, label, 'prefix').source} is not visible`);
    const getTouchPoints = (offsetPx: number) => [{ x: box.x + box.width * 0.8 - offsetPx, y: box.y + box.height / 2 }];
    const session = await context.page.context().newCDPSession(context.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
    for (const offsetPx of range(SWIPE_STEP_PX, SWIPE_DISTANCE_PX, SWIPE_STEP_PX)) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(offsetPx) });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}

/** Waits in real time, for a state that only time produces, such as a graph's history. */
export function waitForDuration(durationMs: number): Step {
  return ({ page }) => page.waitForTimeout(durationMs);
}

export function relaunchApp(url?: string): Step {
  return ({ launchApp }) => launchApp(url);
}

/** `types` defaults to every fake service, including the scene's standalone fake. */
export function setAvailability(availability: Availability, types?: FakeServiceType[]): Step {
  return ({ fakeServices, standaloneServer }) => {
    if (types === undefined) {
      standaloneServer.availability = availability;
    }
    for (const type of types ?? Object.values(fakeServices.services).map((service) => service.type)) {
      fakeServices.setAvailability(type, availability);
    }
  };
}

export function updateFakeState(update: (state: StackState) => unknown): Step {
  return ({ fakeServices }) => void update(fakeServices.state);
}

/** On a busy machine the first address probe can time out. The app then shows an error until its next probe. */
function waitForRecovery({ page, formatMessage }: StepContext): Promise<void> {
  return expect(page.getByRole('button', { name: formatMessage('common.retry'), exact: true })).toHaveCount(0);
}

/** The steps that load the screen, then reopen it from its cache with every service unreachable. */
export function reopenOffline(): Step[] {
  return [
    waitForContent,
    waitForRecovery,
    waitForContent,
    setAvailability('refusing'),
    relaunchApp(),
    revealText('serviceState.offline'),
  ];
}

/** Waits until the fonts and the images in the viewport are decoded and a frame has been drawn with them. */
export function waitForPaint({ page }: StepContext): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    const images = Array.from(document.images).filter((image) => {
      const { top, right, bottom, left } = image.getBoundingClientRect();
      return right > 0 && bottom > 0 && left < innerWidth && top < innerHeight;
    });
    await Promise.allSettled(images.map((image) => image.decode()));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** The open sheet or modal, or else the whole page. */
export function getTopScreen(page: Page): Locator {
  return page.locator('body').or(page.getByRole('dialog')).last();
}

/** Waits until there is no skeleton and no open request, and no further image appears. */
export function waitForContent(context: StepContext): Promise<void> {
  const { page, formatMessage, pendingRequests } = context;
  // A screen beneath a sheet or modal has no focus, so it does not load.
  const skeletons = getTopScreen(page).getByRole('progressbar', { name: formatMessage('common.loading'), exact: true });
  return expect(async () => {
    await waitForPaint(context);
    expect(await skeletons.count(), 'Skeleton count').toBe(0);
    expect(pendingRequests.size, 'Pending request count').toBe(0);

    const imageCount = await page.locator('img').count();
    await page.waitForTimeout(IMAGE_STORAGE_DELAY_MS);
    await waitForPaint(context);
    expect(await page.locator('img').count(), 'Image count').toBe(imageCount);
    expect(pendingRequests.size, 'Pending request count').toBe(0);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

export async function runSteps(steps: Step[], context: StepContext): Promise<void> {
  for (const runStep of steps) {
    await runStep(context);
  }
}

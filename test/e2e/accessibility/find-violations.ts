import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const EMPTY_SCRIPT = ';';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// Safari cannot scroll an element by keyboard unless it holds a focusable one. A native scroll view is not affected.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

const RUN_OPTIONS = {
  resultTypes: ['violations' as const],
  // axe enters a frame with postMessage, and the terminal's page throws on a message outside its protocol.
  iframes: false,
  checks: {
    // The initial on an avatar is a picture, not a word of its button's label. The type of the `img` role is `structure`.
    'label-content-name-mismatch': {
      options: { excludedDescendantRoleTypesFromLabel: ['widget', 'composite', 'structure'] },
    },
  },
};

interface Violation {
  ruleId: string;
  html: string;
  failureSummary: string | undefined;
}

/** The serious and critical violations of WCAG 2.2 A and AA in the page, one for each element. */
export async function findViolations(page: Page): Promise<Violation[]> {
  // AxeBuilder evaluates axeSource twice in each analysis, and a document needs it only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? EMPTY_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options(RUN_OPTIONS)
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens another page for each analysis.
    .setLegacyMode()
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ ruleId: id, html, failureSummary })));
}

import type { Locator, Page } from '@playwright/test';

/** Locates the cards of one row of Home. They follow the SectionHeader that holds the row's heading. */
export function getRowCards(page: Page, rowTitle: string): Locator {
  const heading = page.getByRole('heading', { name: rowTitle, exact: true });
  return heading.locator('xpath=../../../following-sibling::*').getByRole('button');
}

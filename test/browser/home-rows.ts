import type { Locator, Page } from '@playwright/test';

/** Locates the cards of one row of Home. They follow the header, whose button holds the row's heading. */
export function getRowCards(page: Page, rowTitle: string): Locator {
  const heading = page.getByRole('heading', { name: rowTitle, exact: true });
  return page.getByRole('button').filter({ has: heading }).locator('xpath=../following-sibling::*').getByRole('button');
}

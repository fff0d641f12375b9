import { range } from 'es-toolkit/math/range';

import { HOME_TAB_ID, isTabSwitchLocked } from './tab-rules';

test.each([
  { id: HOME_TAB_ID, isVisible: true, tabCount: 5, expected: true },
  { id: 'library', isVisible: true, tabCount: 3, expected: false },
  { id: 'library', isVisible: true, tabCount: 2, expected: true },
  { id: 'library', isVisible: false, tabCount: 4, expected: false },
  { id: 'library', isVisible: false, tabCount: 5, expected: true },
])('$id with isVisible=$isVisible among $tabCount tabs is locked: $expected', ({ tabCount, expected, ...tab }) => {
  const layout = range(tabCount).map((index) => ({ id: String(index), isVisible: true }));

  expect(isTabSwitchLocked(tab, layout)).toBe(expected);
});

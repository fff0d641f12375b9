import { screen } from '@testing-library/react-native';

import { renderComponent } from '@test/render-component';

import { ProgressBar } from './progress-bar';

test.each([
  { progress: 0.64, expectedPercent: 64 },
  { progress: 1.2, expectedPercent: 100 },
  { progress: Number.NaN, expectedPercent: 0 },
])('reports a progress of $progress as $expectedPercent percent', async ({ progress, expectedPercent }) => {
  await renderComponent(<ProgressBar label="Whorl" progress={progress} />);

  expect(screen.getByRole('progressbar', { name: 'Whorl' })).toHaveAccessibilityValue({ now: expectedPercent });
});

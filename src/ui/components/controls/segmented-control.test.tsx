import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/render-component';

import { SegmentedControl } from './segmented-control';

const OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
];

test('marks the segment of the current value as selected', async () => {
  await renderComponent(<SegmentedControl label="View" options={OPTIONS} value="agenda" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Agenda');
});

test('reports the value of a pressed segment', async () => {
  const onChange = jest.fn();
  await renderComponent(<SegmentedControl label="View" options={OPTIONS} value="month" onChange={onChange} />);

  await fireEvent.press(screen.getByRole('tab', { name: 'Agenda' }));

  expect(onChange).toHaveBeenCalledWith('agenda');
});

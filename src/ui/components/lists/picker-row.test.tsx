import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/render-component';

import { PickerRow } from './picker-row';

const OPTIONS = [
  { value: 0, label: 'HD-1080p' },
  { value: 1, label: 'Ultra-HD' },
];

test('reports the value of the chosen menu item', async () => {
  const onChange = jest.fn();
  await renderComponent(<PickerRow title="Quality" options={OPTIONS} value={0} onChange={onChange} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Quality, HD-1080p' }));
  await fireEvent.press(screen.getByRole('menuitem', { name: 'Ultra-HD' }));

  expect(onChange).toHaveBeenCalledWith(1);
});

test('shows a value that matches no option as not set', async () => {
  await renderComponent(<PickerRow title="Quality" options={OPTIONS} value={7} onChange={jest.fn()} />);

  expect(screen.getByText('Not set')).toBeOnTheScreen();
});

test('has no menu while disabled', async () => {
  await renderComponent(<PickerRow title="Quality" options={OPTIONS} value={0} isDisabled onChange={jest.fn()} />);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@test/render-component';

import { Button } from './button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledWith();
});

test.each([{ isLoading: true }, { isDisabled: true }])('ignores a press with %j', async (stateProps) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} {...stateProps} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('is busy for a screen reader while loading', async () => {
  await renderComponent(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

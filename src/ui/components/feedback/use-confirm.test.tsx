import { renderHook } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { ComponentProviders } from '@test/render-component';

import { useConfirm } from './use-confirm';

async function confirmRemoval(): Promise<boolean> {
  const { result } = await renderHook(useConfirm, { wrapper: ComponentProviders });
  return result.current({ title: 'Remove Whorl?', confirmLabel: 'Remove' });
}

test.each([
  { buttonLabel: 'Remove', expected: true },
  { buttonLabel: 'Cancel', expected: false },
])('resolves to $expected when $buttonLabel is pressed', async ({ buttonLabel, expected }) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons?.find(({ text }) => text === buttonLabel)?.onPress?.();
  });

  await expect(confirmRemoval()).resolves.toBe(expected);
});

test('resolves to false when the dialog is dismissed', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  await expect(confirmRemoval()).resolves.toBe(false);
});

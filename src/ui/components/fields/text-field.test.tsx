import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderComponent } from '@test/render-component';

import { TextField } from './text-field';

test('masks a secret', async () => {
  await renderComponent(<TextField label="API key" isSecret />);

  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);
});

test('reveals a secret on request', async () => {
  await renderComponent(<TextField label="API key" isSecret />);

  await fireEvent.press(screen.getByRole('button', { name: 'Show value' }));

  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
});

test('shows an error as an alert', async () => {
  await renderComponent(<TextField label="API key" errorTitle="Unauthorised." errorMessage="Check the key." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Unauthorised. Check the key.');
});

test('announces an error on iOS, which has no live regions', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();

  await renderComponent(<TextField label="API key" errorMessage="Check the key." />);

  expect(announce.mock.calls).toEqual(Platform.select({ ios: [['Check the key.', { queue: true }]], android: [] }));
});

test('marks the input as invalid when it has an error', async () => {
  await renderComponent(<TextField label="API key" errorMessage="Check the key." />);

  expect(screen.getByLabelText('API key')).toHaveProp('aria-invalid', true);
});

import { fireEvent, screen } from '@testing-library/react-native';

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

test('marks the input as invalid when it has an error', async () => {
  await renderComponent(<TextField label="API key" errorMessage="Check the key." />);

  expect(screen.getByLabelText('API key')).toHaveProp('aria-invalid', true);
});

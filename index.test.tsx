import '@test/setup/native-modules';

import { render, screen } from '@testing-library/react-native';
import { invariant } from 'es-toolkit';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Only Metro implements require.context.
  jest.doMock('@/route-context', () => ({ routeContext: getMockContext('src/app') }));
  jest.requireActual('./index');
  const getComponent = registerComponent.mock.calls.find(([appKey]) => appKey === 'main')?.[1];
  invariant(getComponent, 'index.ts registered no component with appKey "main"');
  return getComponent();
}

test('the production entry opens Onboarding on a new device', async () => {
  jest.useFakeTimers();
  const RootComponent = loadRootComponent();

  await render(<RootComponent />);

  expect(await screen.findByRole('button', { name: /sample data/ })).toBeOnTheScreen();
});

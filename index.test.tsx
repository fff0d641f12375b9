import '@test/setup/native-modules';

import { render, screen, userEvent } from '@testing-library/react-native';
import { once } from 'es-toolkit/function/once';
import { invariant } from 'es-toolkit/util/invariant';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

import { getCatalogMessages } from '@/i18n/catalog';
import { LOCALES } from '@/i18n/locales';
import { createFakeStack } from '@dev/fake-services/fake-stack';
import { handleNativeRequest } from '@test/fakes/fake-fetch-module';
import { pressButton } from '@test/screen-actions';

/** Only Metro writes these assets. */
function mockMessageAssets() {
  // The package's own native mock resolves to undefined, where the phones return a file URI as it is.
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    return Object.assign(this, { localUri: this.uri });
  });
  for (const locale of LOCALES) {
    const file = new File(Paths.cache, `${locale}.arb`);
    file.writeSync(JSON.stringify(getCatalogMessages(locale)));
    jest.doMock(`./src/i18n/dist/${locale}.arb`, () => file.uri, { virtual: true });
  }
}

const loadRootComponent = once(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Only Metro implements require.context.
  jest.doMock('@/route-context', () => ({ routeContext: getMockContext('src/app') }));
  mockMessageAssets();
  jest.requireActual('./index');
  const getComponent = registerComponent.mock.calls.find(([appKey]) => appKey === 'main')?.[1];
  invariant(getComponent, 'index.ts registered no component with appKey "main"');
  return getComponent();
});

async function launchApp() {
  jest.useFakeTimers();
  const RootComponent = loadRootComponent();
  await render(<RootComponent />);
}

test('the production entry goes from Onboarding to the sample Home', async () => {
  await launchApp();

  await pressButton(/^Explore sample data/);

  expect(await screen.findAllByText(/The Goldfish Job/)).not.toHaveLength(0);
});

test('the production entry signs in to a first service and saves it', async () => {
  const { qbittorrent } = createFakeStack().services;
  handleNativeRequest.mockImplementation((request) => qbittorrent.app.fetch(request));
  await launchApp();

  await pressButton('Add a service');
  await pressButton(/^qBittorrent/);
  await userEvent.paste(await screen.findByLabelText('At home'), '192.168.1.20:8080');
  await userEvent.paste(screen.getByLabelText('Username'), 'admin');
  await userEvent.paste(screen.getByLabelText('Password'), 'qbittorrent-password');
  await pressButton('Save');

  expect(await screen.findByText('qBittorrent saved')).toBeOnTheScreen();
});

import type { ServiceType } from '@media-control/services/registry';
import { screen, userEvent } from '@testing-library/react-native';

import { createSamplePlatform } from '@test/connected-platform';
import { createFakeBooks, PAGE_COUNT } from '@test/fakes/books/fake-books';
import { createFakeKomga } from '@test/fakes/books/fake-komga';
import { createFakeImmich } from '@test/fakes/fake-immich';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton } from '@test/screen-actions';
import { createSingleServicePlatform } from '@test/single-service-platform';

async function openScreen(initialUrl: string, type: ServiceType, server: ReturnType<typeof createFakeKomga>) {
  const device = await createSingleServicePlatform(type, server);
  return { ...device, app: await renderApp({ platform: device.platform, initialUrl }) };
}

test('Library links only to the collections that a service has', async () => {
  await openScreen('/library', 'komga', createFakeKomga());

  expect(await screen.findByRole('button', { name: 'Books' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Photos' })).not.toBeOnTheScreen();
});

describe('Books', () => {
  test('opens from Library with the books in progress', async () => {
    await renderApp({ platform: await createSamplePlatform(), initialUrl: '/library' });

    await pressButton('Books');

    expect(await screen.findByText('In Progress')).toBeOnTheScreen();
  });

  test('switches to another library', async () => {
    await openScreen('/books', 'komga', createFakeKomga());

    await userEvent.press(await screen.findByText('Poetry'));

    expect(await screen.findByRole('button', { name: /^Volume 2/ })).toBeOnTheScreen();
  });

  test('says when a search matches nothing', async () => {
    await openScreen('/books', 'komga', createFakeKomga());

    await userEvent.type(await screen.findByPlaceholderText('Search books'), 'zebra');

    expect(await screen.findByText('No matching books')).toBeOnTheScreen();
  });

  test('cannot mark a book while the server is offline', async () => {
    const { disconnectServer } = await openScreen('/books', 'komga', createFakeKomga());
    await pressButton(/^Volume 3/);
    await screen.findByRole('button', { name: 'Mark as finished' });

    disconnectServer();
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Mark as finished' })).toBeDisabled();
  });

  test('marks a book as finished on the server', async () => {
    const books = createFakeBooks();
    await openScreen('/books', 'komga', createFakeKomga(books));

    await pressButton(/^Volume 3/);
    await pressButton('Mark as finished');

    expect(await screen.findByRole('button', { name: 'Mark as not started' })).toBeOnTheScreen();
    expect(books[2]?.readPageCount).toBe(PAGE_COUNT);
  });
});

describe('Photos', () => {
  test('opens a photo in the viewer', async () => {
    await openScreen('/photos', 'immich', createFakeImmich());

    await pressButton(/Porto/);

    expect(await screen.findByText('Porto · IMG_0.jpg')).toBeOnTheScreen();
  });

  test("shows only an album's photos", async () => {
    await openScreen('/photos', 'immich', createFakeImmich());

    await userEvent.press(await screen.findByText('Albums'));
    await pressButton('Coast, 2 items');

    expect(await screen.findAllByRole('button', { name: /^Photo,/ })).toHaveLength(2);
  });

  test('keeps the timeline after a relaunch without the server', async () => {
    const { app, platform, disconnectServer } = await openScreen('/photos', 'immich', createFakeImmich());
    await screen.findByText('January 2027');
    await app.unmount();
    disconnectServer();

    await renderApp({ platform, initialUrl: '/photos' });

    expect(await screen.findByText(/offline/i)).toBeOnTheScreen();
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});

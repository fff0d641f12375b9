import { act, render, waitFor } from '@testing-library/react-native';
import { Image, type ImageProps } from 'expo-image';

import { nativeHttpTransport } from '../http-transport/native-http-transport';
import { AuthenticatedImage } from './authenticated-image';
import { cachedImageKeys } from './cached-image-keys';

const mockRenderImage = jest.fn<null, [ImageProps]>(() => null);

jest.mock('expo-image', () => ({
  Image: Object.assign((props: ImageProps) => mockRenderImage(props), {
    getCachePathAsync: jest.fn(),
    writeToCacheAsync: jest.fn(),
  }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'download' }));
jest.mock('../http-transport/native-http-transport', () => ({ nativeHttpTransport: jest.fn() }));

const CACHE_SOURCE = { uri: 'https://media.example/poster', cacheKey: 'poster' };
const SOURCE = { ...CACHE_SOURCE, headers: { 'x-api-key': 'secret' } };

const transport = jest.mocked(nativeHttpTransport);
const getCachePath = jest.spyOn(Image, 'getCachePathAsync');
const writeToCache = jest.spyOn(Image, 'writeToCacheAsync');

function setContentType(contentType: string) {
  transport.mockResolvedValue({ status: 200, headers: new Headers({ 'content-type': contentType }), body: null });
}

function getNativeProps() {
  return mockRenderImage.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  cachedImageKeys.clear();
  getCachePath.mockResolvedValue(null);
  setContentType('image/jpeg');
});

test('gives the native view a downloaded source without its headers', async () => {
  await render(<AuthenticatedImage source={SOURCE} />);

  await waitFor(() => expect(getNativeProps()?.source).toEqual(CACHE_SOURCE));
  expect(writeToCache).toHaveBeenCalledWith(expect.stringMatching(/^file:/), 'poster');
});

test('does not download an image that is in the disk cache', async () => {
  getCachePath.mockResolvedValue('/cache/poster');

  await render(<AuthenticatedImage source={SOURCE} />);

  await waitFor(() => expect(getNativeProps()?.source).toEqual(CACHE_SOURCE));
  expect(transport).not.toHaveBeenCalled();
});

test('leaves a source without headers to the native view', async () => {
  await render(<AuthenticatedImage source={{ ...SOURCE, headers: {} }} />);

  expect(getNativeProps()?.source).toEqual(CACHE_SOURCE);
  expect(getCachePath).not.toHaveBeenCalled();
});

test('downloads an image again after the cache has evicted it', async () => {
  cachedImageKeys.add('poster');
  await render(<AuthenticatedImage source={SOURCE} />);

  await act(() => getNativeProps()?.onError?.({ error: 'Status 401' }));

  await waitFor(() => expect(transport).toHaveBeenCalledWith(expect.objectContaining({ headers: SOURCE.headers })));
});

test('reports a sign-in page as an error instead of caching it', async () => {
  const onError = jest.fn();
  setContentType('text/html');

  await render(<AuthenticatedImage source={SOURCE} onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalled());
  expect(writeToCache).not.toHaveBeenCalled();
});

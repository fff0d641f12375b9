import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';

import { type NativeViews, NativeViewsContext } from '../../native-views/native-views';
import { phoneViews } from '../../native-views/phone-views';
import { Artwork } from './artwork';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const nativeViews: NativeViews = { ...phoneViews, Image: (props) => <Image testID="image" {...props} /> };

function Poster(source: ImageSource): ReactNode {
  return (
    <NativeViewsContext value={nativeViews}>
      <Artwork shape="poster" title="Whorl" source={source} />
    </NativeViewsContext>
  );
}

async function failImageLoad(): Promise<void> {
  await fireEvent(screen.getByTestId('image', INCLUDE_HIDDEN), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

test('shows the title when there is no image', async () => {
  await render(<Poster />);

  expect(screen.getByText('Whorl', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('shows the title when the image fails to load', async () => {
  await render(<Poster uri="http://jellyfin.test/1.jpg" />);

  await failImageLoad();

  expect(screen.getByText('Whorl', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('loads the next source after a failure in a recycled cell', async () => {
  await render(<Poster uri="http://jellyfin.test/1.jpg" />);
  await failImageLoad();

  await screen.rerender(<Poster uri="http://jellyfin.test/2.jpg" />);

  expect(screen.getByTestId('image', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('loads the same URI again once it has headers', async () => {
  await render(<Poster uri="http://radarr.test/1.jpg" />);
  await failImageLoad();

  await screen.rerender(<Poster uri="http://radarr.test/1.jpg" headers={{ 'x-api-key': 'key' }} />);

  expect(screen.getByTestId('image', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('loads a failed image again when the app returns to the foreground', async () => {
  await render(<Poster uri="http://jellyfin.test/1.jpg" />);
  await failImageLoad();
  await act(() => focusManager.setFocused(false));

  await act(() => focusManager.setFocused(true));

  expect(screen.getByTestId('image', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

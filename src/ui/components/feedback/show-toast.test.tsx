import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { renderComponent } from '@test/render-component';

import { showToast } from './show-toast';
import type { ToastProps } from './toast';
import { Toaster } from './toaster';

const ANNOUNCE_METHOD_NAME = Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';

jest.useFakeTimers();

async function renderToast(overrides: Partial<ToastProps>): Promise<void> {
  await renderComponent(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Toaster />
    </SafeAreaInsetsContext>,
  );
  await act(() => showToast({ kind: 'error', title: 'Not paused', ...overrides }));
}

test('announces the title and the message to a screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, ANNOUNCE_METHOD_NAME);

  await renderToast({ message: 'No answer' });

  expect(announce.mock.lastCall?.[0]).toBe('Not paused, No answer');
});

test('runs the action when it is pressed', async () => {
  const onPress = jest.fn();
  await renderToast({ action: { label: 'Retry', onPress } });

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('dismisses the toast when its action is pressed', async () => {
  await renderToast({ action: { label: 'Retry', onPress: jest.fn() } });

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.queryByText('Not paused')).not.toBeOnTheScreen();
});

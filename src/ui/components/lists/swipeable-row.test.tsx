import { fireEvent, screen } from '@testing-library/react-native';
import Pause from 'lucide-react-native/icons/pause';

import { renderComponent } from '@test/render-component';

import { ListRow } from './list-row';
import { type SwipeAction, SwipeableRow } from './swipeable-row';

async function renderRow(overrides: Partial<SwipeAction>): Promise<void> {
  const action: SwipeAction = { label: 'Pause', icon: Pause, tone: 'accent', onSelect: jest.fn(), ...overrides };
  await renderComponent(
    <SwipeableRow actions={[action]}>
      {(accessibilityProps) => <ListRow title="Whorl" onPress={jest.fn()} {...accessibilityProps} />}
    </SwipeableRow>,
  );
}

test('runs an action from a screen reader', async () => {
  const onSelect = jest.fn();
  await renderRow({ onSelect });

  await fireEvent(screen.getByRole('button', { name: 'Whorl' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Pause' },
  });

  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('does not offer a disabled action to a screen reader', async () => {
  await renderRow({ isDisabled: true });

  expect(screen.getByRole('button', { name: 'Whorl' })).toHaveProp('accessibilityActions', []);
});

import { render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';
import { invariant } from 'es-toolkit/util/invariant';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { type LayoutRectangle, Text } from 'react-native';

import { RecyclingList } from './recycling-list';

type LayoutHandler = (event: { nativeEvent: { layout: LayoutRectangle } }) => void;

function createList(names: string[]) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

/** Throws FlashList's error when the list has shrunk since the row was mounted. */
function ShrinkSensitiveRow({ name, rowCount }: { name: string; rowCount: number }) {
  const [initialRowCount] = useState(rowCount);
  invariant(rowCount >= initialRowCount, 'index out of bounds, not enough layouts');
  return <Text>{name}</Text>;
}

test('ignores a layout event for a row that has been removed', async () => {
  await render(createList(['first', 'second']));
  const handleLayout = screen.getByText('second').parent?.props.onLayout as LayoutHandler;

  await screen.rerender(createList(['first']));

  expect(() => handleLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 50 } } })).not.toThrow();
});

test("passes a row's own error on to the enclosing boundary", async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const throwError = () => {
    throw new Error('The row failed to render');
  };

  await render(
    <ErrorBoundary fallback={<Text>Failed</Text>}>
      <RecyclingList data={['first']} renderItem={throwError} />
    </ErrorBoundary>,
  );

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

test('shows its rows after a render with a stale index', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const createFailingList = (names: string[]) => (
    <RecyclingList data={names} renderItem={({ item }) => <ShrinkSensitiveRow name={item} rowCount={names.length} />} />
  );
  await render(createFailingList(['first', 'second']));

  await screen.rerender(createFailingList(['first']));

  expect(screen.getByText('first')).toBeOnTheScreen();
});

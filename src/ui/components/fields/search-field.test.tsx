import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/render-component';

import { SearchField } from './search-field';

test('clears the query', async () => {
  const onChangeText = jest.fn();
  await renderComponent(<SearchField placeholder="Search" value="Whorl" onChangeText={onChangeText} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('has no clear button while the query is empty', async () => {
  await renderComponent(<SearchField placeholder="Search" value="" onChangeText={jest.fn()} />);

  expect(screen.queryByRole('button', { name: 'Clear search' })).not.toBeOnTheScreen();
});

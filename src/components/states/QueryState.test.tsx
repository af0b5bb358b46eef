import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '../display/Text';
import { QueryState, type Query } from './QueryState';

function renderState(query: Query<string[]>, searchText = '') {
  render(
    <QueryState query={query} searchText={searchText} empty={<Text>No farmers yet</Text>}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryState>,
    { wrapper: NavigationContainer },
  );
}

test('shows a skeleton until the data arrives', () => {
  renderState({ data: undefined });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [['Ramesh'], '', 'Ramesh'],
  [[], '', 'No farmers yet'],
  [[], 'xyz', 'No matches'],
  [null, '', 'This is no longer here'],
])('data %j with the search %j shows "%s"', (data, searchText, expected) => {
  renderState({ data }, searchText);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('offers to run a failed query again', () => {
  const refetch = jest.fn();
  renderState({ isError: true, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('a line cannot break before a separator', () => {
  render(<Text>Sangola · Pomegranate</Text>);

  expect(screen.getByText(/Sangola/).children).toEqual(['Sangola\u00A0· Pomegranate']);
});

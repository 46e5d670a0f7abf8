import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PageList from './PageList';

const listOf = names => (
  <PageList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
);

// Holds the FlashList patch in place: without it, the late event throws.
test('a row that is measured after its record was deleted does no harm', () => {
  jest.useFakeTimers();
  render(listOf(['Parking', 'Service']));
  const [lastRow] = screen.UNSAFE_root.findAll(
    ({ props }) => props.index === 1 && props.onLayout,
  );
  const { onLayout } = lastRow.props;

  screen.rerender(listOf(['Parking']));
  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 400, height: 64 } } }),
  ).not.toThrow();
  expect(screen.getByText('Parking')).toBeOnTheScreen();
  expect(screen.queryByText('Service')).toBeNull();
});

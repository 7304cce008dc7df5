import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ListCell } from '../ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

function createList(names: string[]) {
  return (
    <FlashList data={names} renderItem={({ item }) => <Text>{item}</Text>} CellRendererComponent={ListCell} />
  );
}

function getLayoutHandler(name: string) {
  let cell = screen.getByText(name).parent;
  while (cell && !cell.props.onLayout) cell = cell.parent;
  return cell?.props.onLayout as (event: typeof LAYOUT_EVENT) => void;
}

test('a layout event that arrives after its row was removed does not throw', () => {
  render(createList(['Attic', 'Cellar', 'Garage']));
  const handleLayout = getLayoutHandler('Garage');

  screen.rerender(createList(['Attic']));

  expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});

test('a mounted cell reports its layout', () => {
  const onLayout = jest.fn();
  render(
    <ListCell onLayout={onLayout}>
      <Text>Attic</Text>
    </ListCell>,
  );

  getLayoutHandler('Attic')(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

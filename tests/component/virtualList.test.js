import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '../../components/common/VirtualList.js';

const renderItem = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event that arrives after its row was removed is ignored', async () => {
  await render(<VirtualList data={['first', 'second']} renderItem={renderItem} />);
  const onLayout = findLayoutHandler(await screen.findByText('second'));
  await screen.rerender(<VirtualList data={['first']} renderItem={renderItem} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 48 } } })).not.toThrow();
  expect(screen.queryByText('second')).toBeNull();
});

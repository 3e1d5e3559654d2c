import { render, screen } from '@testing-library/react-native';
import { FlatList, ScrollView, View } from 'react-native';

import { listNativeViolations } from './nativeViolations.js';

const list = <FlatList data={[]} renderItem={() => null} />;

test.each([
  ['a number outside Text', <View>{0}</View>],
  ['a web-only style', <View style={{ whiteSpace: 'nowrap' }} />],
  ['a web-only value', <View style={{ position: 'sticky' }} />],
  ['a CSS unit', <View style={{ height: '100vh' }} />],
  ['a list inside a vertical scroll view', <ScrollView>{list}</ScrollView>],
])('reports %s', (_description, element) => {
  render(element);

  expect(listNativeViolations(screen.toJSON())).toHaveLength(1);
});

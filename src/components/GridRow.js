import { View } from 'react-native';
import { layout } from '../styles/layout';

/** A row of `columnCount` equal cells. The cells after the last item stay empty. */
export default function GridRow({ items, columnCount, renderItem, style }) {
  return (
    <View style={[layout.stretchedRow, style]}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={layout.fill}>
          {index < items.length && renderItem(items[index])}
        </View>
      ))}
    </View>
  );
}

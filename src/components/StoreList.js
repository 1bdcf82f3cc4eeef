import { getRowEdges } from './ListRow';
import StoreRow from './StoreRow';
import VirtualList from './VirtualList';

/** A virtualized list of `rows`: `{ store, distanceMeters? }`. */
export default function StoreList({ rows, onSelect, ...listProps }) {
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.store.id}
      renderItem={({ item, index }) => (
        <StoreRow
          store={item.store}
          distanceMeters={item.distanceMeters}
          onSelect={onSelect}
          {...getRowEdges(index, rows.length)}
        />
      )}
      {...listProps}
    />
  );
}

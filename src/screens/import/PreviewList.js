import { useMemo } from 'react';
import { getRowEdges } from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import VirtualList from '../../components/VirtualList';
import { useLocale } from '../../hooks/useLocale';
import NewVisitRow from './NewVisitRow';
import RejectedRow from './RejectedRow';
import UnmatchedNameRow from './UnmatchedNameRow';

function buildItems(section, rows) {
  return rows.map((row, index) => ({ section, row, index, rowCount: rows.length }));
}

export default function PreviewList({
  header,
  groups,
  rejectedRows,
  newRows,
  onAssignStore,
  onPickStore,
}) {
  const { t, formatNumber } = useLocale();
  const items = useMemo(
    () => [
      ...buildItems('unmatched', groups),
      ...buildItems('rejected', rejectedRows),
      ...buildItems('new', newRows),
    ],
    [groups, rejectedRows, newRows]
  );

  function renderItem({ item: { section, row, index, rowCount } }) {
    const edges = getRowEdges(index, rowCount);
    return (
      <>
        {index === 0 && (
          <SectionLabel title={t(`import.sections.${section}`)} note={formatNumber(rowCount)} />
        )}
        {section === 'unmatched' && (
          <UnmatchedNameRow
            group={row}
            onAssignStore={(storeId) => onAssignStore(row.key, storeId)}
            onPickStore={() => onPickStore(row.key)}
            {...edges}
          />
        )}
        {section === 'rejected' && <RejectedRow row={row} {...edges} />}
        {section === 'new' && <NewVisitRow row={row} {...edges} />}
      </>
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={({ section, index }) => `${section}:${index}`}
      getItemType={({ section }) => section}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}

import { useCallback, useMemo, useState } from 'react';
import { selectNewRows } from '../../actions/import/importSpreadsheetRows';
import { groupUnmatchedRows } from '../../domain/importExport/groupUnmatchedRows';
import { useVisitQuery } from '../../hooks/useVisitQuery';

/** An unmatched name is skipped until the user gives its group a store. */
export function useSpreadsheetPreview({ visits, unmatchedRows }) {
  const [groups, setGroups] = useState(() =>
    groupUnmatchedRows(unmatchedRows).map((group) => ({ ...group, storeId: null }))
  );

  const rows = useMemo(() => {
    const resolvedRows = groups
      .filter(({ storeId }) => storeId !== null)
      .flatMap((group) => group.rows.map((row) => ({ ...row, storeId: group.storeId })));
    return [...visits, ...resolvedRows];
  }, [visits, groups]);

  const {
    data: plan,
    hasFailed,
    retryQuery,
  } = useVisitQuery(
    useCallback(
      async (connection) => {
        const newRows = await selectNewRows(connection, rows);
        return {
          rows,
          newRows,
          existingCount: rows.length - newRows.length,
          unratedCount: newRows.filter(({ rating }) => rating === null).length,
          skippedCount: visits.length + unmatchedRows.length - rows.length,
        };
      },
      [rows, visits, unmatchedRows]
    )
  );

  function assignStore(groupKey, storeId) {
    setGroups(groups.map((group) => (group.key === groupKey ? { ...group, storeId } : group)));
  }

  function acceptSuggestions() {
    setGroups(
      groups.map((group) => ({ ...group, storeId: group.storeId ?? group.suggestedStoreId }))
    );
  }

  return {
    plan,
    hasFailed,
    retryQuery,
    groups,
    suggestionCount: groups.filter((group) => !group.storeId && group.suggestedStoreId).length,
    assignStore,
    acceptSuggestions,
  };
}

import { listVisitTimes } from '../../database/visitRepository';
import { excludeExistingVisits } from '../../domain/importExport/excludeExistingVisits';
import { commitImport } from './commitImport';

export async function selectNewRows(connection, rows) {
  const storeIds = [...new Set(rows.map((row) => row.storeId))];
  return excludeExistingVisits(rows, await listVisitTimes(connection, storeIds));
}

/** Adds the rows that are not yet stored as visits. A row without a rating gets `defaultRating`. */
export async function importSpreadsheetRows(context, rows, defaultRating) {
  const { clock, idGenerator } = context.services;
  const importedAt = clock.getNow().toISOString();
  const visits = rows.map(({ storeId, visitedAt, hasTime, rating, comment, source }) => ({
    id: idGenerator.createUuid(),
    storeId,
    visitedAt,
    hasTime,
    rating: rating ?? defaultRating,
    comment,
    source,
    createdAt: importedAt,
    updatedAt: importedAt,
  }));
  return commitImport(context, { visits }, { selectVisits: selectNewRows });
}

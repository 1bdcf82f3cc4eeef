import Papa from 'papaparse';
import { AppError } from '../errors/AppError';
import {
  assertUniqueHeaders,
  findColumnIndexes,
  findCommentIndexes,
  REQUIRED_COLUMNS,
} from './csvColumns';
import { assertVisitCount } from './importLimits';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const HEADER_SEARCH_ROW_COUNT = 100;

function getHeaderCandidates(text, delimiter) {
  const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
    delimiter,
    newline: '\n',
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  return data.map((cells, rowIndex) => {
    const columnIndexes = findColumnIndexes(cells);
    const missingColumns = REQUIRED_COLUMNS.filter((column) => !(column in columnIndexes));
    return { rowNumber: rowIndex + 1, cells, delimiter, columnIndexes, missingColumns };
  });
}

function isBetterHeader(candidate, best) {
  if (candidate.missingColumns.length !== best.missingColumns.length) {
    return candidate.missingColumns.length < best.missingColumns.length;
  }
  return Object.keys(candidate.columnIndexes).length > Object.keys(best.columnIndexes).length;
}

/**
 * Finds the row that names the required columns and the most others. It also decides the delimiter:
 * papaparse's own guess counts the cells of the first rows, so a title row misleads it.
 */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) => getHeaderCandidates(text, delimiter));
  const header = candidates.reduce((best, candidate) =>
    isBetterHeader(candidate, best) ? candidate : best
  );
  const columns = header.missingColumns;
  if (columns.length > 0) {
    throw new AppError('missing_columns', `No header for columns: ${columns.join(', ')}`, {
      details: { columns },
    });
  }
  return { ...header, commentIndexes: findCommentIndexes(header.cells) };
}

function createRow(rowNumber, cells, header) {
  const getCell = (column) => cells[header.columnIndexes[column]]?.trim() ?? '';
  return {
    rowNumber,
    store: getCell('store'),
    date: getCell('date'),
    time: getCell('time'),
    prefecture: getCell('prefecture'),
    rating: getCell('rating'),
    comment: header.commentIndexes
      .map((index) => cells[index]?.trim())
      .filter(Boolean)
      .join('\n'),
    excessCell: cells.slice(header.cells.length).find((cell) => cell.trim() !== ''),
  };
}

function isVisitRow(row, headerRow) {
  const isEmpty = !row.store && !row.date && !row.rating && !row.comment;
  const isRepeatedHeader = row.store === headerRow.store && row.date === headerRow.date;
  return row.rowNumber > headerRow.rowNumber && !isEmpty && !isRepeatedHeader;
}

/**
 * Returns each visit row below the header, with the trimmed text of each known column.
 * `excessCell` is its first value beyond the header's last column, if it has one.
 */
export function readCsvRows(csvText) {
  const text = csvText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  assertUniqueHeaders(header.cells, header.columnIndexes);
  const headerRow = createRow(header.rowNumber, header.cells, header);

  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays the visit limit.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new AppError('unclosed_quote', `Row ${rowNumber}: ${errors[0].message}`, {
          details: { rowNumber },
        });
      }
      const row = createRow(rowNumber, cells, header);
      if (isVisitRow(row, headerRow)) rows.push(row);
      assertVisitCount(rows.length);
    },
  });
  return rows;
}

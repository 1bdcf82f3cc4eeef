import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

function readText(relativePath) {
  return readFileSync(new URL(relativePath, import.meta.url), 'utf8');
}

/** Returns the text of a data file that an installed package ships but does not export. */
export function readPackageFile(packagePath) {
  return readText(`node_modules/${packagePath}`);
}

/** Returns the rows of `tables/<tableName>.csv` as objects keyed by the header. */
export function readTable(tableName) {
  const { data, errors } = Papa.parse(readText(`tables/${tableName}.csv`), {
    delimiter: ',',
    dynamicTyping: true,
    header: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) {
    throw new Error(`tables/${tableName}.csv, row ${errors[0].row}: ${errors[0].message}`);
  }
  return data;
}

import { AppError } from '../../domain/errors/AppError';
import { decodeText } from '../../domain/importExport/decodeText';
import { assertByteCount } from '../../domain/importExport/importLimits';
import { parseVisitCsv } from '../../domain/importExport/parseVisitCsv';
import { parseVisitJson } from '../../domain/importExport/parseVisitJson';

async function readLimitedBytes({ services }, path) {
  assertByteCount(await services.fileStorage.getFileSize(path));
  return services.fileStorage.readBytes(path);
}

function getParserOptions({ services, state }) {
  return { stores: state.catalog.getState().stores, now: services.clock.getNow() };
}

export async function readVisitJson(context, path) {
  const text = decodeText(await readLimitedBytes(context, path));
  return parseVisitJson(text, getParserOptions(context));
}

export async function readVisitCsv(context, path) {
  const spreadsheet = parseVisitCsv(
    await readLimitedBytes(context, path),
    getParserOptions(context)
  );
  if (context.state.catalog.getState().sync.lastSyncAt === null) {
    throw new AppError('no_catalog', 'Store names cannot be matched before the first catalog sync');
  }
  return spreadsheet;
}

import { useState } from 'react';
import { importFile } from '../../actions/import/importFile';
import { importSpreadsheetRows } from '../../actions/import/importSpreadsheetRows';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useAppContext } from '../../providers/AppContextProvider';

/** `spreadsheet` is a parsed CSV file that awaits review, and `result` a finished import. */
export function useImportScreen() {
  const context = useAppContext();
  const task = useCancellableTask('import_failed');
  const [{ spreadsheet, result }, setOutcome] = useState({});

  const [chooseFile, isChoosing] = useBusyAction('import_failed', async ({ services }) => {
    const document = await services.documentPicker.pickDocument();
    if (!document) return;
    await task.runTask(async (options) =>
      setOutcome(await importFile(context, document.uri, options))
    );
  });

  async function importRows({ rows, defaultRating, skippedCount }) {
    const counts = await importSpreadsheetRows(context, rows, defaultRating);
    setOutcome({ result: { ...counts, skippedCount, rejectedRows: spreadsheet.rejectedRows } });
  }

  return { task, spreadsheet, result, chooseFile, isChoosing, importRows };
}

import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import TaskProgress from '../../components/TaskProgress';
import { useLocale } from '../../hooks/useLocale';
import ImportIntroduction from './ImportIntroduction';
import ImportResult from './ImportResult';
import SpreadsheetPreview from './SpreadsheetPreview';
import { useImportScreen } from './useImportScreen';

export default function ImportScreen({ navigation }) {
  const { t } = useLocale();
  const { task, spreadsheet, result, chooseFile, isChoosing, importRows } = useImportScreen();

  function renderStep() {
    if (task.isRunning) {
      return (
        <ScrollContent>
          <TaskProgress icon="download-outline" title={t('import.running')} task={task} />
        </ScrollContent>
      );
    }
    if (result) return <ImportResult result={result} onDone={() => navigation.goBack()} />;
    if (spreadsheet) return <SpreadsheetPreview spreadsheet={spreadsheet} onImport={importRows} />;
    return (
      <ImportIntroduction error={task.error} isChoosing={isChoosing} onChooseFile={chooseFile} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('import.title')} />
      {renderStep()}
    </Screen>
  );
}

import { createSampleCatalog } from '../../dev/sample/sampleCatalog';
import { test } from './fixtures';

const storeNames = createSampleCatalog().map((store) => store.name);

function createCsvFile(lines) {
  return { name: 'visits.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

test('settings, import and backup', async ({ preview, captureScreen, scrollDown }) => {
  await preview.openScenario('fresh');
  await preview.openScreen('History');
  await captureScreen('history-empty');
  await preview.openScreen('Settings');
  await preview.pressButton('catalog.refresh');
  await captureScreen('settings');
  await preview.pressButton('settings.about');
  await captureScreen('about');
  await preview.pressButton('common.back');
  await preview.pressButton('settings.backup');
  await captureScreen('backup-empty');

  await preview.pressButton('import.title');
  await captureScreen('import');
  await preview.chooseFiles('import.chooseFile', createCsvFile(['a,b', '1,2']));
  await captureScreen('import-error');
  await preview.chooseFiles(
    'import.chooseFile',
    createCsvFile([
      '店舗名,訪問日,評価,メモ',
      ...storeNames.slice(0, 30).map((name) => `${name},2024/3/1,★★★★,窓際の席`),
      `まめ珈琲 ${storeNames[40]},2024/3/2,5,`,
      '駅の近くの店,2024/3/3,4,',
      `${storeNames[41]},2024/3/4,,`,
      `${storeNames[42]},2024/2/30,3,`,
    ])
  );
  await captureScreen('import-preview');
  await preview.pressButton('units.stars', { count: 3 });
  await preview.pressButton('import.acceptSuggestions', { count: 1 });
  await scrollDown(300);
  await captureScreen('import-preview-rows');
  await preview.pressButton('import.confirm', { count: 32 });
  await captureScreen('import-result');
  await preview.pressButton('common.done');

  await preview.openScreen('History');
  await captureScreen('history-reminder');
  await preview.pressButton('backup.reminder', { count: 32 });
  await captureScreen('backup');
  await preview.pressButton('backup.start');
  await captureScreen('backup-confirm');
});

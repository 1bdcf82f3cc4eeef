import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FooterBar from '../../components/FooterBar';
import { getRowEdges } from '../../components/ListRow';
import Notice from '../../components/Notice';
import SectionLabel from '../../components/SectionLabel';
import VirtualList from '../../components/VirtualList';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import ImportCounts from './ImportCounts';
import RejectedRow from './RejectedRow';

function ResultSummary({
  addedCount,
  existingCount,
  rejectedRows,
  skippedCount = 0,
  restoredPhotoCount = 0,
  missingPhotoCount = 0,
}) {
  const { t } = useLocale();
  const heading =
    addedCount > 0
      ? {
          icon: 'checkmark',
          tone: 'positive',
          title: t('import.addedTitle', { count: addedCount }),
        }
      : { icon: 'document-text-outline', title: t('import.nothingAdded') };

  return (
    <>
      <EmptyState {...heading} />
      <View style={layout.stack}>
        <ImportCounts
          addedLabel={t('import.added')}
          addedCount={addedCount}
          existingCount={existingCount}
          invalidCount={rejectedRows.length}
        />
        {restoredPhotoCount > 0 && (
          <Notice
            tone="positive"
            icon="images"
            text={t('import.restoredPhotos', { count: restoredPhotoCount })}
          />
        )}
        {missingPhotoCount > 0 && (
          <Notice text={t('import.missingPhotos', { count: missingPhotoCount })} />
        )}
        {skippedCount > 0 && (
          <Notice tone="neutral" text={t('import.skippedRows', { count: skippedCount })} />
        )}
      </View>
      {rejectedRows.length > 0 && <SectionLabel title={t('import.sections.rejected')} />}
    </>
  );
}

export default function ImportResult({ result, onDone }) {
  const { t } = useLocale();
  const { rejectedRows } = result;
  return (
    <>
      <VirtualList
        data={rejectedRows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item, index }) => (
          <RejectedRow row={item} {...getRowEdges(index, rejectedRows.length)} />
        )}
        ListHeaderComponent={<ResultSummary {...result} />}
      />
      <FooterBar>
        <Button label={t('common.done')} onPress={onDone} />
      </FooterBar>
    </>
  );
}

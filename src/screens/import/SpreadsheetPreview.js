import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FooterBar from '../../components/FooterBar';
import QueryFailure from '../../components/QueryFailure';
import RatingInput from '../../components/RatingInput';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import Skeleton from '../../components/Skeleton';
import StorePickerSheet from '../../components/StorePickerSheet';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import ImportCounts from './ImportCounts';
import PreviewList from './PreviewList';
import { useSpreadsheetPreview } from './useSpreadsheetPreview';

export default function SpreadsheetPreview({ spreadsheet, onImport }) {
  const { t } = useLocale();
  const preview = useSpreadsheetPreview(spreadsheet);
  const { plan, suggestionCount } = preview;
  const [defaultRating, setDefaultRating] = useState(null);
  const [pickedGroupKey, setPickedGroupKey] = useState(null);
  const [handleImport, isImporting] = useBusyAction('import_failed', () =>
    onImport({ ...plan, defaultRating })
  );

  if (!plan) {
    return (
      <ScrollContent>
        {preview.hasFailed ? (
          <QueryFailure onRetry={preview.retryQuery} />
        ) : (
          <Skeleton height={80} count={4} />
        )}
      </ScrollContent>
    );
  }

  const needsRating = plan.unratedCount > 0 && defaultRating === null;
  const header = (
    <View style={layout.stack}>
      <View>
        <ImportCounts
          addedLabel={t('import.toAdd')}
          addedCount={plan.newRows.length}
          existingCount={plan.existingCount}
          invalidCount={spreadsheet.rejectedRows.length}
        />
        {plan.unratedCount > 0 && (
          <>
            <SectionLabel title={t('import.defaultRating', { count: plan.unratedCount })} />
            <RatingInput rating={defaultRating} onChange={setDefaultRating} />
          </>
        )}
      </View>
      {suggestionCount > 0 && (
        <Button
          variant="secondary"
          icon="checkmark-done"
          label={t('import.acceptSuggestions', { count: suggestionCount })}
          onPress={preview.acceptSuggestions}
        />
      )}
    </View>
  );

  return (
    <>
      <PreviewList
        header={header}
        groups={preview.groups}
        rejectedRows={spreadsheet.rejectedRows}
        newRows={plan.newRows}
        onAssignStore={preview.assignStore}
        onPickStore={setPickedGroupKey}
      />
      <FooterBar>
        {(needsRating || plan.skippedCount > 0) && (
          <AppText variant="secondary" color="textSecondary" style={layout.centeredText}>
            {needsRating
              ? t('import.needsRating')
              : t('import.willSkip', { count: plan.skippedCount })}
          </AppText>
        )}
        <Button
          label={
            plan.newRows.length > 0
              ? t('import.confirm', { count: plan.newRows.length })
              : t('import.finish')
          }
          disabled={needsRating}
          isBusy={isImporting}
          onPress={handleImport}
        />
      </FooterBar>
      <StorePickerSheet
        isVisible={pickedGroupKey !== null}
        onSelect={(store) => preview.assignStore(pickedGroupKey, store.id)}
        onClose={() => setPickedGroupKey(null)}
      />
    </>
  );
}

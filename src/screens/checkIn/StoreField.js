import { useState } from 'react';
import StoreCard from '../../components/StoreCard';
import StorePickerSheet from '../../components/StorePickerSheet';
import TextButton from '../../components/TextButton';
import { useStoreById, useStoreStatistics } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';

/** An edit can move the visit to another store. */
export default function StoreField({ draft, onChange }) {
  const { t, formatPrefecture } = useLocale();
  const store = useStoreById(draft.storeId);
  const statistics = useStoreStatistics(draft.storeId);
  // Fixed when the form opens, so that it does not increase while the saved form slides away.
  const [visitNumber] = useState((statistics?.visitCount ?? 0) + 1);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const prefecture = formatPrefecture(store.prefectureCode);

  if (draft.isNew) {
    return (
      <StoreCard store={store} subtitle={t('checkIn.nextVisit', { prefecture, visitNumber })} />
    );
  }
  return (
    <>
      <StoreCard store={store} subtitle={prefecture}>
        <TextButton
          label={t('common.change')}
          aria-label={t('checkIn.changeStore')}
          onPress={() => setIsPickerVisible(true)}
        />
      </StoreCard>
      <StorePickerSheet
        isVisible={isPickerVisible}
        origin={store}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';
import { DEFAULT_STORE_FILTERS } from '../domain/catalog/storeList';
import { useLocale } from '../hooks/useLocale';
import { useStoreRows } from '../hooks/useStoreRows';
import { layout } from '../styles/layout';
import EmptyState from './EmptyState';
import SearchField from './SearchField';
import Sheet from './Sheet';
import StoreList from './StoreList';

function StorePicker({ origin, onSelect }) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const filters = useMemo(
    () => ({ ...DEFAULT_STORE_FILTERS, includeClosed: true, query }),
    [query]
  );
  const rows = useStoreRows(filters, origin ? 'distance' : 'name', origin);

  return (
    <>
      <SearchField placeholder={t('search.placeholder')} onChangeText={setQuery} />
      <View style={styles.list}>
        <StoreList
          rows={rows}
          resetKey={query}
          onSelect={onSelect}
          ListEmptyComponent={
            <EmptyState icon="search" title={t('search.noResults')} body={t('storePicker.hint')} />
          }
        />
      </View>
    </>
  );
}

/** Chooses any store, closed ones included. With an `origin`, the nearest come first. */
export default function StorePickerSheet({ isVisible, origin = null, onSelect, onClose }) {
  const { t } = useLocale();

  function selectStore(store) {
    onSelect(store);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('storePicker.title')}
      onClose={onClose}
      style={layout.fill}
    >
      <StorePicker origin={origin} onSelect={selectStore} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: SPACING.md, marginHorizontal: -SCREEN_MARGIN },
});

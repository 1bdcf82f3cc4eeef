import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import OptionSheet from '../../components/OptionSheet';
import SearchField from '../../components/SearchField';
import StoreList from '../../components/StoreList';
import TextButton from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { STORE_SORTS } from '../../domain/catalog/storeList';
import { useLocale } from '../../hooks/useLocale';
import { useStoreNavigation } from '../../hooks/useStoreNavigation';
import { useStoreRows } from '../../hooks/useStoreRows';
import { useSessionState } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';
import NoStoreResults from './NoStoreResults';
import StoreFilters from './StoreFilters';

export default function StoreListTab({
  filters,
  updateFilters,
  preferredSort,
  setPreferredSort,
  searchFieldKey,
  onClearFilters,
}) {
  const { t } = useLocale();
  const { openStoreDetail } = useStoreNavigation();
  const position = useSessionState((session) => session.position);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const isUnavailable = (sortName) => sortName === 'distance' && !position;
  const sort = isUnavailable(preferredSort) ? 'name' : preferredSort;
  const rows = useStoreRows(filters, sort, position);

  return (
    <>
      <View style={[layout.screenMargin, styles.field]}>
        <SearchField
          key={searchFieldKey}
          initialText={filters.query}
          placeholder={t('search.placeholder')}
          onChangeText={(query) => updateFilters({ query })}
        />
      </View>
      <StoreFilters filters={filters} onChange={updateFilters} />
      <View aria-live="polite" style={[layout.row, layout.screenMargin]}>
        <AppText variant="secondary" color="textSecondary" style={layout.fill}>
          {t('units.stores', { count: rows.length })}
        </AppText>
        <TextButton
          icon="swap-vertical"
          label={t(`search.sorts.${sort}`)}
          aria-label={`${t('search.sortTitle')}: ${t(`search.sorts.${sort}`)}`}
          onPress={() => setIsSortSheetVisible(true)}
        />
      </View>
      <StoreList
        rows={rows}
        resetKey={JSON.stringify([filters, sort])}
        onSelect={openStoreDetail}
        ListEmptyComponent={
          <NoStoreResults filters={filters} onChange={updateFilters} onClear={onClearFilters} />
        }
      />
      <OptionSheet
        isVisible={isSortSheetVisible}
        title={t('search.sortTitle')}
        options={STORE_SORTS.map((value) => ({
          value,
          label: t(`search.sorts.${value}`),
          isDisabled: isUnavailable(value),
          note: isUnavailable(value) ? t('search.needsLocation') : null,
        }))}
        selectedValue={sort}
        onSelect={setPreferredSort}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm, marginBottom: 6 },
});

import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SearchField from '../../components/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useHasVisits } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useHistoryScreen } from './useHistoryScreen';
import VisitList from './VisitList';

export default function HistoryScreen({ navigation }) {
  const { t } = useLocale();
  const hasVisits = useHasVisits();
  const { filter, query, setQuery, isSearching, openSearch, closeSearch } = useHistoryScreen();

  return (
    <Screen>
      <ScreenHeader buttonType="menu" title={t('screens.History')}>
        {hasVisits && (
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'history.closeSearch' : 'history.search')}
            onPress={isSearching ? closeSearch : openSearch}
          />
        )}
      </ScreenHeader>
      {hasVisits && isSearching && (
        <View style={styles.field}>
          <SearchField
            autoFocus
            initialText={query}
            placeholder={t('history.placeholder')}
            onChangeText={setQuery}
          />
        </View>
      )}
      {hasVisits ? (
        <VisitList filter={filter} onClearFilter={closeSearch} />
      ) : (
        <ScrollContent>
          <EmptyState icon="cafe-outline" title={t('history.empty')} body={t('stamps.hint')}>
            <Button
              icon="map-outline"
              label={t('common.openMap')}
              onPress={() => navigation.navigate('Map')}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});

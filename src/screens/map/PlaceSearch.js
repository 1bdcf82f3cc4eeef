import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NavigationButton from '../../components/NavigationButton';
import SearchField from '../../components/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocale } from '../../hooks/useLocale';
import { useStoreNavigation } from '../../hooks/useStoreNavigation';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';
import PlaceResults from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

/**
 * Holds the query itself, so typing does not render the map. The results take the place of
 * `children`.
 */
export default function PlaceSearch({ onFocus, onSelect, children }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { openStoreList } = useStoreNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const isFocused = useIsFocused();
  const fieldRef = useRef(null);
  const { response, changeQuery, getQuery } = usePlaceSearch();

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    fieldRef.current.clearText();
  }, []);
  useBackHandler(isFocused && response !== null, closeSearch);

  function selectPlace(place) {
    closeSearch();
    onSelect(place);
  }

  function searchStoreList() {
    openStoreList({ query: getQuery() });
    closeSearch();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.overlay, styles.container, { paddingTop }]}
    >
      {response && (
        <Pressable
          accessible={false}
          onPress={closeSearch}
          style={[layout.overlay, styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      )}
      <SearchField
        ref={fieldRef}
        isFloating
        placeholder={t('placeSearch.placeholder')}
        leadingButton={<NavigationButton type="menu" />}
        onFocus={onFocus}
        onChangeText={changeQuery}
        onSubmitEditing={() => changeQuery(getQuery())}
      />
      {response ? (
        <PlaceResults {...response} onSelect={selectPlace} onSearchStoreList={searchStoreList} />
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.6, pointerEvents: 'auto' },
  container: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
});

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MissingCatalogCard from '../../components/MissingCatalogCard';
import Screen from '../../components/Screen';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useHasCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';
import LocationButton from './LocationButton';
import MapOptions from './MapOptions';
import MarkerSheet from './MarkerSheet';
import NearestStoreCard from './NearestStoreCard';
import PlaceSearch from './PlaceSearch';
import StoreChooserSheet from './StoreChooserSheet';
import { useMapScreen } from './useMapScreen';

export default function MapScreen() {
  const { StoreMap } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasCatalog = useHasCatalog();
  const { mapProps, selection, showPlace, showPosition } = useMapScreen();
  const [cardHeight, setCardHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const isMarkerSheetVisible = selection.visibleSheet === 'marker';
  const bottomInset = isMarkerSheetVisible ? sheetHeight : cardHeight;

  return (
    <Screen>
      {isFocused && mapProps.mapStyle !== 'standard' && <StatusBar style="light" />}
      <StoreMap {...mapProps} bottomInset={bottomInset} />
      {!hasCatalog && (
        <View style={[layout.overlay, styles.missingCatalog]}>
          <MissingCatalogCard isFloating />
        </View>
      )}
      <View
        style={[styles.card, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
      >
        {!isMarkerSheetVisible && <NearestStoreCard onShowStore={selection.showStore} />}
      </View>
      {hasCatalog && (
        <LocationButton
          onLocate={showPosition}
          style={[styles.locationButton, { bottom: bottomInset + SPACING.lg }]}
        />
      )}
      <PlaceSearch onFocus={selection.closeSheet} onSelect={showPlace}>
        <MapOptions />
      </PlaceSearch>
      <MarkerSheet
        isVisible={isMarkerSheetVisible}
        storeId={selection.storeId}
        onClose={selection.closeSheet}
        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
      />
      <StoreChooserSheet
        isVisible={selection.visibleSheet === 'chooser'}
        storeIds={selection.candidateIds}
        onSelect={selection.selectStore}
        onClose={selection.closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  missingCatalog: { justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN, paddingTop: 80 },
  card: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  locationButton: { position: 'absolute', right: SCREEN_MARGIN },
});

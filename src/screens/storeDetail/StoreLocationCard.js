import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import TextButton from '../../components/TextButton';
import { STREET_ZOOM } from '../../constants/zoomLevels';
import { buildFeatureCollection } from '../../domain/map/markers';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useVisitedStoreIds } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useMapStyle } from '../../hooks/useMapStyle';
import { useServices, useSessionState } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';

export default function StoreLocationCard({ store }) {
  const { t } = useLocale();
  const { StoreMap, urlLauncher } = useServices();
  const [mapStyle] = useMapStyle();
  const isOffline = useSessionState((session) => session.isOffline);
  const visitedStoreIds = useVisitedStoreIds();
  const markers = useMemo(
    () => buildFeatureCollection([store], visitedStoreIds),
    [store, visitedStoreIds]
  );
  const camera = useMemo(() => ({ lat: store.lat, lng: store.lng, zoom: STREET_ZOOM }), [store]);
  const [openDirections] = useBusyAction('link_failed', () => urlLauncher.openDirections(store));
  const [openOfficialPage] = useBusyAction('link_failed', () =>
    urlLauncher.openWebPage(store.officialUrl)
  );

  return (
    <Card isPadded={false}>
      <View style={styles.map}>
        <StoreMap
          isInteractive={false}
          markers={markers}
          selectedStoreId={store.id}
          initialCamera={camera}
          mapStyle={mapStyle}
          isOffline={isOffline}
        />
      </View>
      <View style={layout.row}>
        <TextButton
          icon="navigate-outline"
          label={t('store.directions')}
          onPress={openDirections}
          style={layout.fill}
        />
        {store.officialUrl && (
          <TextButton
            icon="open-outline"
            label={t('store.officialPage')}
            onPress={openOfficialPage}
            style={layout.fill}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 120 },
});

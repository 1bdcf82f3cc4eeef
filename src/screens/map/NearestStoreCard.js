import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/theme';
import { sortByDistance, suggestNearestStore } from '../../domain/map/nearbyStores';
import { useStatisticsByStoreId, useStores } from '../../hooks/useCatalog';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useLocale } from '../../hooks/useLocale';
import { useStoreNavigation } from '../../hooks/useStoreNavigation';
import { useSessionState } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';
import DistanceLabel from './DistanceLabel';

function useNearestStore() {
  const stores = useStores();
  const statisticsByStoreId = useStatisticsByStoreId();
  const position = useSessionState((session) => session.position);
  const storesByDistance = useMemo(
    () => position && sortByDistance(stores, position),
    [stores, position]
  );
  if (!position) return null;
  return suggestNearestStore(storesByDistance, statisticsByStoreId, position.accuracyMeters);
}

export default function NearestStoreCard({ onShowStore }) {
  const { t } = useLocale();
  const { openCheckIn } = useStoreNavigation();
  const isSmallScreen = useIsSmallScreen();
  const nearest = useNearestStore();
  if (!nearest) return null;

  const { store, distanceMeters, isAtStore } = nearest;
  const buttonProps = isAtStore
    ? {
        icon: isSmallScreen ? null : 'cafe',
        label: t('checkIn.title'),
        onPress: () => openCheckIn(store),
      }
    : { variant: 'secondary', label: t('map.showStore'), onPress: () => onShowStore(store) };

  return (
    <Card isFloating style={[layout.row, styles.card]}>
      <Touchable onPress={() => onShowStore(store)} style={styles.text}>
        <DistanceLabel
          label={t(isAtStore ? 'map.nearest' : 'map.nearestUnvisited')}
          distanceMeters={distanceMeters}
        />
        <AppText variant="button" numberOfLines={2}>
          {store.name}
        </AppText>
      </Touchable>
      <Button {...buttonProps} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingRight: SPACING.md, borderRadius: RADII.largeCard },
  text: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 2 },
  button: { minHeight: 46 },
});

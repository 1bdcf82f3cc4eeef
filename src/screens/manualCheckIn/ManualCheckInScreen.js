import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import MissingCatalogCard from '../../components/MissingCatalogCard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import StoreList from '../../components/StoreList';
import TextButton from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { useHasCatalog } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { useManualCheckInScreen } from './useManualCheckInScreen';

export default function ManualCheckInScreen({ navigation, route }) {
  const { t, formatDistance } = useLocale();
  const { position } = route.params;
  const hasCatalog = useHasCatalog();
  const { rows, radiusMeters, canWiden, widenRadius, selectStore } =
    useManualCheckInScreen(position);
  const radius = formatDistance(radiusMeters);
  const widenProps = {
    icon: 'expand-outline',
    label: t('manualCheckIn.widen'),
    onPress: widenRadius,
  };

  const noStoreState = (
    <EmptyState
      icon="location-outline"
      title={t('manualCheckIn.noStore')}
      body={t('manualCheckIn.noStoreHint', { radius })}
    >
      {canWiden && <Button {...widenProps} />}
      <Button
        variant="secondary"
        label={t('manualCheckIn.backToMap')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <ScreenHeader title={t('manualCheckIn.title')} />
      <View style={layout.screenMargin}>
        <Notice
          tone="neutral"
          icon="location"
          text={`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`}
        />
      </View>
      {rows.length === 0 ? (
        <ScrollContent contentStyle={layout.centeredContent}>
          {hasCatalog ? noStoreState : <MissingCatalogCard />}
        </ScrollContent>
      ) : (
        <StoreList
          rows={rows}
          onSelect={selectStore}
          ListHeaderComponent={
            <SectionLabel
              title={t('manualCheckIn.chooseStore')}
              note={t('manualCheckIn.resultCount', { count: rows.length, radius })}
            />
          }
          ListFooterComponent={
            canWiden ? <TextButton {...widenProps} style={styles.footer} /> : null
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.sm },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import Message from '../../components/Message';
import Touchable from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';

const KIND_ICONS = {
  prefecture: 'map-outline',
  municipality: 'business-outline',
  station: 'train-outline',
  landmark: 'flag-outline',
  airport: 'airplane-outline',
  store: 'cafe-outline',
};

function PlaceRow({ place, onSelect }) {
  const { t, language, formatPrefecture } = useLocale();
  const description = [
    language === 'en' && place.nameEn,
    t(`placeSearch.kinds.${place.kind}`),
    place.kind !== 'prefecture' && formatPrefecture(place.prefectureCode),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${place.name}, ${description}`}
      onPress={() => onSelect(place)}
      style={[layout.row, styles.row]}
    >
      <IconBadge name={KIND_ICONS[place.kind]} size={36} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{place.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

export default function PlaceResults({ places, error, onSelect, onSearchStoreList }) {
  const { t, formatError } = useLocale();
  return (
    <Card isFloating style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {error && (
          <View style={styles.message}>
            <Message
              icon="cloud-offline-outline"
              title={formatError(error, 'placeSearch.failed')}
              body={t('placeSearch.offlineHint')}
            >
              <Button
                variant="secondary"
                label={t('placeSearch.searchStoreList')}
                onPress={onSearchStoreList}
              />
            </Message>
          </View>
        )}
        {places?.length === 0 && (
          <View style={styles.message}>
            <Message
              icon="search"
              title={t('placeSearch.noResults')}
              body={t('placeSearch.hint')}
            />
          </View>
        )}
        {places?.map((place, index) => (
          <PlaceRow key={index} place={place} onSelect={onSelect} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    maxHeight: 400,
    marginBottom: SPACING.sm,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  message: { padding: SPACING.lg },
  row: { gap: SPACING.md, paddingHorizontal: 14, paddingVertical: 9 },
});

import { memo } from 'react';
import { View } from 'react-native';
import { TONE_COLORS } from '../constants/theme';
import { isOpen } from '../domain/catalog/storeStatus';
import { useStoreStatistics } from '../hooks/useCatalog';
import { useLocale } from '../hooks/useLocale';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import ListRow from './ListRow';
import Tag from './Tag';

function StoreRow({ store, distanceMeters, onSelect, ...rowProps }) {
  const { t, formatDistance, formatNumber, formatPrefecture } = useLocale();
  const visitCount = useStoreStatistics(store.id)?.visitCount ?? 0;
  const isVisited = visitCount > 0;
  const { foreground, background } = TONE_COLORS[isVisited ? 'positive' : 'neutral'];

  const details = [formatPrefecture(store.prefectureCode)];
  if (distanceMeters !== undefined) details.push(formatDistance(distanceMeters));
  const statuses = [isVisited ? t('units.visits', { count: visitCount }) : t('store.notVisited')];
  if (!isOpen(store)) statuses.push(t('store.closed'));

  return (
    <ListRow
      aria-label={[store.name, ...details, ...statuses].join(', ')}
      onPress={() => onSelect(store)}
      {...rowProps}
    >
      <IconBadge
        name={isVisited ? 'checkmark' : 'cafe-outline'}
        size={38}
        color={foreground}
        backgroundColor={background}
      />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{store.name}</AppText>
        <View style={layout.wrappedRow}>
          <AppText variant="secondary" color="textSecondary">
            {details.join(' · ')}
          </AppText>
          {!isOpen(store) && <Tag tone="negative" label={t('store.closed')} />}
        </View>
      </View>
      {isVisited && <Tag label={`×${formatNumber(visitCount)}`} />}
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </ListRow>
  );
}

export default memo(StoreRow);

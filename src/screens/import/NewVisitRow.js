import { View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RatingStars from '../../components/RatingStars';
import { useStoreById } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';

export default function NewVisitRow({ row, ...edges }) {
  const { formatVisitDate } = useLocale();
  const store = useStoreById(row.storeId);
  const date = formatVisitDate(row.visitedAt);
  return (
    <ListRow accessible {...edges}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{store.name}</AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {[date, row.comment].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {row.rating !== null && <RatingStars rating={row.rating} size={13} />}
    </ListRow>
  );
}

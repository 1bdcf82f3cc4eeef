import { StyleSheet, useWindowDimensions } from 'react-native';
import ListRow from '../../../components/ListRow';
import SectionLabel from '../../../components/SectionLabel';
import StoreStamp from '../../../components/StoreStamp';
import Touchable from '../../../components/Touchable';
import { SCREEN_MARGIN, SPACING } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { useStoreNavigation } from '../../../hooks/useStoreNavigation';
import { STAMP_COLUMN_COUNT } from './useStampRows';

const GAP = SPACING.md;
const BORDER_WIDTH = 1;

export default function StampRow({ stamps, prefectureCode, groupSize, edges }) {
  const { t, formatDate, formatPrefecture } = useLocale();
  const { openStoreDetail } = useStoreNavigation();
  const rowWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + BORDER_WIDTH);
  const size = (rowWidth - GAP) / STAMP_COLUMN_COUNT - GAP;

  return (
    <>
      {edges.isFirst && prefectureCode !== null && (
        <SectionLabel
          title={formatPrefecture(prefectureCode)}
          note={t('stamps.count', { count: groupSize })}
        />
      )}
      <ListRow {...edges} style={[styles.row, !edges.isLast && styles.innerRow]}>
        {/* Keyed by index, so that a recycled row reuses its stamps. */}
        {stamps.map(({ store, firstVisitedAt }, index) => (
          <Touchable
            key={index}
            aria-label={`${store.name}, ${formatDate(firstVisitedAt, 'date')}`}
            onPress={() => openStoreDetail(store)}
          >
            <StoreStamp store={store} firstVisitedAt={firstVisitedAt} size={size} />
          </Touchable>
        ))}
      </ListRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP, paddingHorizontal: GAP },
  innerRow: { paddingBottom: 0, borderBottomWidth: 0 },
});

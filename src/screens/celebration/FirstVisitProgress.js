import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import AreaProgress from '../../components/AreaProgress';
import Tag from '../../components/Tag';
import { SPACING } from '../../constants/theme';
import { isOpen } from '../../domain/catalog/storeStatus';
import {
  getPrefectureProgress,
  getRemainingCount,
  isComplete,
} from '../../domain/progress/progress';
import { useLocale } from '../../hooks/useLocale';

function getSubtitleKey(store, prefecture) {
  if (!isOpen(store)) return 'celebration.closedStore';
  return isComplete(prefecture) ? 'celebration.completed' : 'celebration.remaining';
}

export default function FirstVisitProgress({ store, progress }) {
  const { t, formatPrefecture } = useLocale();
  const prefecture = getPrefectureProgress(progress, store.prefectureCode);
  const name = formatPrefecture(store.prefectureCode);
  const increaseTag = isOpen(store) && <Tag label="+1" />;

  return (
    <>
      <AppText color="textSecondary" style={styles.subtitle}>
        {t(getSubtitleKey(store, prefecture), { name, count: getRemainingCount(prefecture) })}
      </AppText>
      <AreaProgress name={name} area={prefecture}>
        {increaseTag}
      </AreaProgress>
      <AreaProgress name={t('progress.japan')} area={progress.national}>
        {increaseTag}
      </AreaProgress>
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.md, textAlign: 'center' },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import PrefectureRow from '../../../components/PrefectureRow';
import SectionHeading from '../../../components/SectionHeading';
import ShadedJapanMap from '../../../components/ShadedJapanMap';
import TextButton from '../../../components/TextButton';
import { getPrefectureProgress } from '../../../domain/progress/progress';
import { useLocale } from '../../../hooks/useLocale';
import { useStoreNavigation } from '../../../hooks/useStoreNavigation';
import { layout } from '../../../styles/layout';

export default function JapanMapSection({ progress }) {
  const { t } = useLocale();
  const { openPrefectureList, openStoreList } = useStoreNavigation();
  const [selectedCode, setSelectedCode] = useState(null);
  const selectedPrefecture = selectedCode && getPrefectureProgress(progress, selectedCode);

  return (
    <>
      <SectionHeading title={t('review.yourJapan')}>
        <TextButton label={t('search.tabs.prefectures')} onPress={openPrefectureList} />
      </SectionHeading>
      <ListRow isLast={false}>
        <View style={layout.fill}>
          <ShadedJapanMap
            progress={progress}
            selectedCode={selectedCode}
            onSelect={setSelectedCode}
          />
        </View>
      </ListRow>
      {selectedPrefecture ? (
        <PrefectureRow
          isFirst={false}
          prefecture={selectedPrefecture}
          note={t('units.visits', { count: selectedPrefecture.visitCount })}
          onPress={() => openStoreList({ prefectureCode: selectedCode })}
        >
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </PrefectureRow>
      ) : (
        <ListRow isFirst={false}>
          <AppText variant="secondary" color="textSecondary" style={styles.hint}>
            {t('review.mapHint')}
          </AppText>
        </ListRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, textAlign: 'center' },
});

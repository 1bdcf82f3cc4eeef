import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import OptionSheet from '../../../components/OptionSheet';
import SectionHeading from '../../../components/SectionHeading';
import TextButton from '../../../components/TextButton';
import VirtualList from '../../../components/VirtualList';
import { STAMP_ORDERS } from '../../../domain/progress/listStamps';
import { useLocale } from '../../../hooks/useLocale';
import FeaturedAchievements from './FeaturedAchievements';
import StampRow from './StampRow';
import { useStampRows } from './useStampRows';

export default function StampsTab() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [order, setOrder] = useState('newest');
  const [isOrderSheetVisible, setIsOrderSheetVisible] = useState(false);
  const rows = useStampRows(order);

  const header = (
    <>
      <FeaturedAchievements />
      <SectionHeading title={t('review.tabs.stamps')}>
        {rows.length > 0 && (
          <TextButton
            icon="swap-vertical"
            label={t(`stamps.orders.${order}`)}
            onPress={() => setIsOrderSheetVisible(true)}
          />
        )}
      </SectionHeading>
    </>
  );

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.stamps[0].store.id}
        renderItem={({ item }) => <StampRow {...item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="ribbon-outline" title={t('stamps.empty')} body={t('stamps.hint')}>
            <Button
              icon="map-outline"
              label={t('common.openMap')}
              onPress={() => navigation.navigate('Map')}
            />
          </EmptyState>
        }
      />
      <OptionSheet
        isVisible={isOrderSheetVisible}
        title={t('search.sortTitle')}
        options={STAMP_ORDERS.map((value) => ({ value, label: t(`stamps.orders.${value}`) }))}
        selectedValue={order}
        onSelect={setOrder}
        onClose={() => setIsOrderSheetVisible(false)}
      />
    </>
  );
}

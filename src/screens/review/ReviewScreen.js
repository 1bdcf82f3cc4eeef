import { useState } from 'react';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedControl from '../../components/SegmentedControl';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import CalendarTab from './calendar/CalendarTab';
import ProgressTab from './progress/ProgressTab';
import StampsTab from './stamps/StampsTab';

const TAB_COMPONENTS = { progress: ProgressTab, calendar: CalendarTab, stamps: StampsTab };

export default function ReviewScreen({ navigation }) {
  const { t } = useLocale();
  const [tab, setTab] = useState('progress');
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <Screen>
      <ScreenHeader buttonType="menu" title={t('screens.Review')}>
        <IconButton
          icon="share-outline"
          label={t('share.open')}
          onPress={() => navigation.navigate('Share')}
        />
      </ScreenHeader>
      <SegmentedControl
        values={Object.keys(TAB_COMPONENTS)}
        selectedValue={tab}
        getLabel={(value) => t(`review.tabs.${value}`)}
        onSelect={setTab}
        style={layout.screenTabs}
      />
      <TabContent />
    </Screen>
  );
}

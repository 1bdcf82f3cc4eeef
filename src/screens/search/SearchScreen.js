import MissingCatalogCard from '../../components/MissingCatalogCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import { useHasCatalog } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import PrefectureTab from './PrefectureTab';
import StoreListTab from './StoreListTab';
import { useSearchScreen } from './useSearchScreen';

const TABS = ['stores', 'prefectures'];

export default function SearchScreen({ route }) {
  const { t } = useLocale();
  const hasCatalog = useHasCatalog();
  const { tab, setTab, showStores, ...storeListProps } = useSearchScreen(route.params);

  return (
    <Screen>
      <ScreenHeader buttonType="menu" title={t('screens.Search')} />
      <SegmentedControl
        values={TABS}
        selectedValue={tab}
        getLabel={(value) => t(`search.tabs.${value}`)}
        onSelect={setTab}
        style={layout.screenTabs}
      />
      {!hasCatalog && (
        <ScrollContent contentStyle={layout.centeredContent}>
          <MissingCatalogCard />
        </ScrollContent>
      )}
      {hasCatalog && tab === 'stores' && (
        <StoreListTab {...storeListProps} onClearFilters={() => showStores({})} />
      )}
      {hasCatalog && tab === 'prefectures' && (
        <PrefectureTab onSelect={(prefectureCode) => showStores({ prefectureCode })} />
      )}
    </Screen>
  );
}

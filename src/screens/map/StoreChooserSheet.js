import { ScrollView } from 'react-native';
import { getRowEdges } from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import StoreRow from '../../components/StoreRow';
import { useStoresById } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';

export default function StoreChooserSheet({ storeIds, onSelect, ...sheetProps }) {
  const { t } = useLocale();
  const storesById = useStoresById();
  return (
    <Sheet title={t('map.storesHere', { count: storeIds.length })} {...sheetProps}>
      <ScrollView>
        {storeIds.map((storeId, index) => (
          <StoreRow
            key={storeId}
            store={storesById.get(storeId)}
            onSelect={() => onSelect(storeId)}
            {...getRowEdges(index, storeIds.length)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

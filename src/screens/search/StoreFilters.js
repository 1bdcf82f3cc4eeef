import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import PillButton from '../../components/PillButton';
import OptionSheet from '../../components/OptionSheet';
import { VISIT_FILTERS } from '../../domain/catalog/storeStatus';
import { PREFECTURES } from '../../domain/geography/prefectures';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';

const PREFECTURE_FILTERS = [null, ...PREFECTURES.map(({ code }) => code)];

/** A chip that opens a choice among `values`, of which the first means no filtering. */
function ChoiceChip({ title, inactiveLabel, values, selectedValue, getLabel, onSelect }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isActive = selectedValue !== values[0];
  return (
    <View>
      <PillButton
        icon="chevron-down"
        label={isActive ? getLabel(selectedValue) : inactiveLabel}
        isActive={isActive}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        selectedValue={selectedValue}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

export default function StoreFilters({ filters, onChange }) {
  const { t, formatPrefecture } = useLocale();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.row, layout.screenMargin]}
      >
        <ChoiceChip
          title={t('search.prefecture')}
          inactiveLabel={t('search.prefecture')}
          values={PREFECTURE_FILTERS}
          selectedValue={filters.prefectureCode}
          getLabel={(code) => (code === null ? t('search.allPrefectures') : formatPrefecture(code))}
          onSelect={(prefectureCode) => onChange({ prefectureCode })}
        />
        <ChoiceChip
          title={t('search.visitFilterTitle')}
          inactiveLabel={t('search.allStores')}
          values={VISIT_FILTERS}
          selectedValue={filters.visitFilter}
          getLabel={(value) => t(`visitFilters.${value}`)}
          onSelect={(visitFilter) => onChange({ visitFilter })}
        />
        <PillButton
          role="checkbox"
          aria-checked={filters.includeClosed}
          icon={filters.includeClosed ? 'checkmark' : null}
          label={t('search.includeClosed')}
          isActive={filters.includeClosed}
          onPress={() => onChange({ includeClosed: !filters.includeClosed })}
        />
      </ScrollView>
    </View>
  );
}

import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import GridRow from '../../../components/GridRow';
import SectionLabel from '../../../components/SectionLabel';
import Touchable from '../../../components/Touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../../constants/theme';
import { splitIntoRows } from '../../../domain/collections/splitIntoRows';
import { listCalendarYears } from '../../../domain/time/listCalendarYears';
import { listLastTwelveMonths } from '../../../domain/time/japanTime';
import { useStatisticsByStoreId } from '../../../hooks/useCatalog';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../providers/ThemeProvider';
import { layout } from '../../../styles/layout';

const COLUMN_COUNT = 4;

function Option({ label, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surfaceMuted;
  return (
    <Touchable
      aria-selected={isSelected}
      style={[layout.centered, styles.option, { backgroundColor }]}
      {...touchableProps}
    >
      <AppText variant="control" color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

function OptionGrid({ options }) {
  return splitIntoRows(options, COLUMN_COUNT).map((row) => (
    <GridRow
      key={row[0].label}
      items={row}
      columnCount={COLUMN_COUNT}
      renderItem={(option) => <Option {...option} />}
      style={styles.row}
    />
  ));
}

export default function MonthPicker({ monthKey, maxMonthKey, onSelect }) {
  const { t, formatPeriod } = useLocale();
  const statisticsByStoreId = useStatisticsByStoreId();
  const [selectedYear, setSelectedYear] = useState(parseInt(monthKey, 10));

  const years = listCalendarYears(statisticsByStoreId.values(), parseInt(maxMonthKey, 10));
  const yearOptions = years.map((year) => ({
    label: String(year),
    isSelected: year === selectedYear,
    onPress: () => setSelectedYear(year),
  }));
  const monthOptions = listLastTwelveMonths(`${selectedYear}-12`).map((optionKey) => ({
    label: formatPeriod(optionKey, 'monthName'),
    isSelected: optionKey === monthKey,
    disabled: optionKey > maxMonthKey,
    onPress: () => onSelect(optionKey),
  }));

  return (
    <ScrollView>
      <SectionLabel title={t('calendar.year')} />
      <OptionGrid options={yearOptions} />
      <SectionLabel title={t('calendar.month')} />
      <OptionGrid options={monthOptions} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  option: { minHeight: MIN_TARGET_SIZE, borderRadius: RADII.full },
});

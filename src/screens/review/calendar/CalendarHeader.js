import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import Touchable from '../../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../../constants/theme';
import { addMonths } from '../../../domain/time/japanTime';
import { useLocale } from '../../../hooks/useLocale';
import { layout } from '../../../styles/layout';
import MonthPicker from './MonthPicker';

export default function CalendarHeader({ monthKey, maxMonthKey, onChange }) {
  const { t, formatPeriod } = useLocale();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = formatPeriod(monthKey, 'month');

  function selectMonth(selectedMonthKey) {
    setIsPickerVisible(false);
    onChange(selectedMonthKey);
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => onChange(addMonths(monthKey, -1))}
        />
        <Touchable
          aria-label={`${title}, ${t('calendar.chooseMonth')}`}
          onPress={() => setIsPickerVisible(true)}
          style={[layout.row, styles.title]}
        >
          <AppText variant="button">{title}</AppText>
          <Icon name="chevron-down" size={14} />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          disabled={monthKey >= maxMonthKey}
          onPress={() => onChange(addMonths(monthKey, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {t('calendar.weekdays', { returnObjects: true }).map((weekday, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            style={[layout.fill, layout.centeredText]}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      <Sheet
        isVisible={isPickerVisible}
        title={t('calendar.chooseMonth')}
        onClose={() => setIsPickerVisible(false)}
      >
        <MonthPicker monthKey={monthKey} maxMonthKey={maxMonthKey} onSelect={selectMonth} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The same padding as the library's grid, so that the columns line up.
  header: { paddingHorizontal: 5 },
  titleRow: { flexDirection: 'row' },
  title: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  weekdays: { flexDirection: 'row', paddingBottom: 2 },
});

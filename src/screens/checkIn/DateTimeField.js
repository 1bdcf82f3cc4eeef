import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';

const PARTS = [
  { mode: 'date', icon: 'calendar-outline', formatName: 'weekdayDate' },
  { mode: 'time', icon: 'time-outline', formatName: 'time' },
];

export default function DateTimeField({ visitedAt, onChange }) {
  const { t, formatDate } = useLocale();
  const { DateTimePicker, clock } = useServices();
  const [pickerProps, setPickerProps] = useState(null);

  function openPicker(mode) {
    Keyboard.dismiss();
    setPickerProps({ mode, value: new Date(visitedAt), maximumDate: clock.getNow() });
  }

  function confirmValue(date) {
    setPickerProps(null);
    onChange(date.toISOString());
  }

  return (
    <>
      <View style={[layout.wrappedRow, styles.row]}>
        {PARTS.map(({ mode, icon, formatName }) => (
          <Card
            key={mode}
            aria-label={`${t(`checkIn.${mode}`)}, ${formatDate(visitedAt, formatName)}`}
            onPress={() => openPicker(mode)}
            style={[layout.row, styles.part]}
          >
            <Icon name={icon} size={18} color="accent" />
            <AppText>{formatDate(visitedAt, formatName)}</AppText>
          </Card>
        ))}
      </View>
      {pickerProps && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onDismiss={() => setPickerProps(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm },
  part: { flexGrow: 1, paddingVertical: SPACING.md, paddingHorizontal: 14 },
});

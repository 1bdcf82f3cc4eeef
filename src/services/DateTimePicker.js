import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { SPACING } from '../constants/theme';
import { JAPAN_TIME_ZONE, toJapanTime } from '../domain/time/japanTime';
import { useTheme } from '../providers/ThemeProvider';

/** Returns the instant with the day of `date` and the hour and minute of `time`, in Japan time. */
function combineDateAndTime(date, time) {
  const { hours, minutes } = toJapanTime(time).toObject();
  return toJapanTime(date).startOf('day').set({ hours, minutes }).toDate();
}

function AndroidPickerDialog({ mode, value, maximumDate, onSelect, onDismiss }) {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);
  // Opening again would reset the user's selection, so a new prop value must not rerun the effect.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      timeZoneName: JAPAN_TIME_ZONE,
      onValueChange: (event, selection) => handleSelect(selection),
      onDismiss: () => handleDismiss(),
      onError: (error) => {
        console.warn(`The ${mode} picker did not open`, error);
        handleDismiss();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPickerSheet({ mode, value, maximumDate, onSelect, onDismiss }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(value);
  const isDateMode = mode === 'date';

  return (
    <Sheet isVisible title={isDateMode ? t('checkIn.date') : t('checkIn.time')} onClose={onDismiss}>
      <NativeDateTimePicker
        mode={mode}
        display={isDateMode ? 'inline' : 'spinner'}
        value={selection}
        maximumDate={maximumDate}
        timeZoneName={JAPAN_TIME_ZONE}
        locale={i18n.language}
        accentColor={colors.accent}
        textColor={colors.textPrimary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(event, date) => setSelection(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onSelect(selection)} />
    </Sheet>
  );
}

export default function DateTimePicker({ mode, value, maximumDate, onConfirm, onDismiss }) {
  const Picker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;

  function handleSelect(selection) {
    onConfirm(
      mode === 'date' ? combineDateAndTime(selection, value) : combineDateAndTime(value, selection)
    );
  }

  return (
    <Picker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      onSelect={handleSelect}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', marginBottom: SPACING.md },
});

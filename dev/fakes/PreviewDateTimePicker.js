import { useState } from 'react';
import Button from '../../src/components/Button';
import Sheet from '../../src/components/Sheet';
import { getDayKey, parseJapanTime, toJapanTime } from '../../src/domain/time/japanTime';
import { useLocale } from '../../src/hooks/useLocale';
import { useTheme } from '../../src/providers/ThemeProvider';

export default function PreviewDateTimePicker({ mode, value, maximumDate, onConfirm, onDismiss }) {
  const { t } = useLocale();
  const { colors, isDark } = useTheme();
  const [parts, setParts] = useState({
    date: getDayKey(value),
    time: toJapanTime(value).format('HH:mm'),
  });
  const selectedTime = parseJapanTime(`${parts.date} ${parts.time}`, 'YYYY-MM-DD HH:mm');
  const inputStyle = {
    marginBottom: 16,
    padding: 16,
    border: `1px solid ${colors.border}`,
    borderRadius: 16,
    background: colors.background,
    color: colors.textPrimary,
    colorScheme: isDark ? 'dark' : 'light',
    font: '18px system-ui',
  };

  return (
    <Sheet isVisible title={t(`checkIn.${mode}`)} onClose={onDismiss}>
      <input
        type={mode}
        aria-label={t(`checkIn.${mode}`)}
        value={parts[mode]}
        max={mode === 'date' ? getDayKey(maximumDate) : undefined}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={inputStyle}
      />
      <Button
        label={t('common.done')}
        disabled={!selectedTime.isValid()}
        onPress={() => onConfirm(selectedTime.toDate())}
      />
    </Sheet>
  );
}

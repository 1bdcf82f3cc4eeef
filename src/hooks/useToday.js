import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getDayKey, getMonthKey, getPeriodStart } from '../domain/time/japanTime';
import { useServices } from '../providers/AppContextProvider';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns today's keys in Japan time. Drawer screens stay mounted for days, so it refreshes. */
export function useToday() {
  const { clock } = useServices();
  const [dayKey, setDayKey] = useState(() => getDayKey(clock.getNow()));
  const refreshDayKey = useCallback(() => setDayKey(getDayKey(clock.getNow())), [clock]);
  useFocusEffect(refreshDayKey);
  useForegroundEffect(refreshDayKey);
  return { dayKey, monthKey: getMonthKey(getPeriodStart(dayKey)), yearKey: dayKey.split('-')[0] };
}

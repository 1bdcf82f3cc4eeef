import moment from 'moment';
import 'moment/locale/ja';
import { getErrorCode } from '../domain/errors/AppError';
import { getPrefecture } from '../domain/geography/prefectures';
import { getPeriodStart, toJapanTime } from '../domain/time/japanTime';
import { hasTimeOfDay } from '../domain/time/splitInstant';

// Importing a locale makes it the global default.
moment.locale('en');

export function createFormatters(t, language) {
  /** `formatName` is a key of `dateFormats` in the translations. */
  function formatDate(instant, formatName) {
    return toJapanTime(instant)
      .locale(language)
      .format(t(`dateFormats.${formatName}`));
  }

  /** Returns "14:20 · detail", or only `detail` for a visit that was imported without a time. */
  function formatTimeAndDetail(visitedAt, detail) {
    return hasTimeOfDay(visitedAt) ? `${formatDate(visitedAt, 'time')} · ${detail}` : detail;
  }

  function formatDistance(distanceMeters) {
    const meters = Math.round(distanceMeters / 10) * 10;
    if (meters < 1000) return t('units.meters', { value: meters });
    const kilometers = meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000);
    return t('units.kilometers', { value: kilometers });
  }

  function formatPrefecture(code) {
    return getPrefecture(code)[language === 'ja' ? 'nameJa' : 'nameEn'];
  }

  function formatAchievement({ type, subject }) {
    const key = `achievements.types.${type}`;
    if (type === 'prefectureCompleted') return t(key, { name: formatPrefecture(subject) });
    if (type === 'regionCompleted') return t(key, { name: t(`regions.${subject}`) });
    return t(key, { count: subject });
  }

  return {
    formatAchievement,
    formatPrefecture,
    formatDate,
    formatDistance,
    formatTimeAndDetail,
    formatVisitDate: (instant) => formatDate(instant, hasTimeOfDay(instant) ? 'dateTime' : 'date'),
    formatPeriod: (periodKey, formatName) => formatDate(getPeriodStart(periodKey), formatName),
    formatNumber: (value) => t('units.number', { value }),
    /** Returns the sentence for the error's code, or that of `fallbackKey` if it has none. */
    formatError: (error, fallbackKey) =>
      t([`errors.${getErrorCode(error)}`, fallbackKey], error?.details),
  };
}

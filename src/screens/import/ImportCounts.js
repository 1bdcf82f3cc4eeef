import StatisticCards from '../../components/StatisticCards';
import { useLocale } from '../../hooks/useLocale';

export default function ImportCounts({ addedLabel, addedCount, existingCount, invalidCount }) {
  const { t, formatNumber } = useLocale();
  const createStatistic = (label, count, color) => ({
    label,
    value: formatNumber(count),
    color: count > 0 ? color : 'textSecondary',
  });
  return (
    <StatisticCards
      valueVariant="title"
      statistics={[
        createStatistic(addedLabel, addedCount, 'visited'),
        createStatistic(t('import.existing'), existingCount, 'textPrimary'),
        createStatistic(t('import.invalid'), invalidCount, 'danger'),
      ]}
    />
  );
}

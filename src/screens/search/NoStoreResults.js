import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useLocale } from '../../hooks/useLocale';
import { useStoreRows } from '../../hooks/useStoreRows';

export default function NoStoreResults({ filters, onChange, onClear }) {
  const { t } = useLocale();
  const closedCount = useStoreRows({ ...filters, includeClosed: true }, 'name', null).length;
  return (
    <EmptyState
      icon="search"
      title={t('search.noResults')}
      body={closedCount === 0 && t('search.noResultsHint')}
    >
      {closedCount > 0 && (
        <Button
          label={t('search.showClosed', { count: closedCount })}
          onPress={() => onChange({ includeClosed: true })}
        />
      )}
      <Button
        variant={closedCount > 0 ? 'secondary' : 'primary'}
        label={t('search.clearFilters')}
        onPress={onClear}
      />
    </EmptyState>
  );
}

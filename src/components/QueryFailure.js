import { useLocale } from '../hooks/useLocale';
import Button from './Button';
import EmptyState from './EmptyState';

export default function QueryFailure({ onRetry }) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('queryFailure.title')}
      body={t('queryFailure.body')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

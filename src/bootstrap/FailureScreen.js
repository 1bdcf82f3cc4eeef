import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useLocale } from '../hooks/useLocale';

export default function FailureScreen({ error, onRetry }) {
  const { t, formatError } = useLocale();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={t('appFailure.title')}
          body={formatError(error, 'appFailure.body')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

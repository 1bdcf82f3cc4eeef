import { useLocale } from '../hooks/useLocale';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Button from './Button';
import EmptyState from './EmptyState';
import ProgressBar from './ProgressBar';
import Spinner from './Spinner';

/** The running state of a useCancellableTask. Only a step that reports progress can be cancelled. */
export default function TaskProgress({ icon, title, task }) {
  const { t } = useLocale();
  const isCancellable = task.percentage !== null && task.percentage < 100;
  return (
    <EmptyState icon={icon} title={title} body={t('common.keepOpen')}>
      {isCancellable ? (
        <>
          <ProgressBar fraction={task.percentage / 100} color="chart" trackColor="border" />
          <AppText variant="figure" style={layout.centeredText}>
            {`${task.percentage}%`}
          </AppText>
          <Button variant="secondary" label={t('common.cancel')} onPress={task.cancelTask} />
        </>
      ) : (
        <Spinner size="large" />
      )}
    </EmptyState>
  );
}

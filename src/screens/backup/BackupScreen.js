import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import TaskProgress from '../../components/TaskProgress';
import { useProgress } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useBackupScreen } from './useBackupScreen';

export default function BackupScreen({ navigation }) {
  const { t, formatError } = useLocale();
  const { visitCount } = useProgress().national;
  const { task, isCreated, startBackup, shareAgain, confirmSaved } = useBackupScreen();

  function renderStep() {
    if (visitCount === 0) {
      return (
        <EmptyState
          icon="archive-outline"
          title={t('backup.emptyTitle')}
          body={t('backup.emptyBody')}
        >
          <Button
            variant="secondary"
            label={t('import.title')}
            onPress={() => navigation.replace('Import')}
          />
        </EmptyState>
      );
    }
    if (task.isRunning)
      return <TaskProgress icon="archive-outline" title={t('backup.running')} task={task} />;
    if (isCreated) {
      return (
        <EmptyState
          icon="cloud-upload-outline"
          title={t('backup.confirmTitle')}
          body={t('backup.confirmBody')}
        >
          <Button icon="checkmark" label={t('backup.confirm')} onPress={confirmSaved} />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('backup.shareAgain')}
            onPress={shareAgain}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="archive-outline"
        title={t('backup.introTitle', { count: visitCount })}
        body={t('backup.introBody')}
      >
        {task.error && <Notice text={formatError(task.error, 'failures.backup_failed')} />}
        <Button label={t('backup.start')} onPress={startBackup} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScrollContent>{renderStep()}</ScrollContent>
    </Screen>
  );
}

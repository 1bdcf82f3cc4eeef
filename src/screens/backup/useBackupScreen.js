import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { confirmBackup, createBackup, shareBackup } from '../../actions/backup';
import { showToast } from '../../components/ToastHost';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocale } from '../../hooks/useLocale';
import { useAppContext } from '../../providers/AppContextProvider';

export function useBackupScreen() {
  const { t } = useLocale();
  const context = useAppContext();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const task = useCancellableTask('backup_failed');
  const [backup, setBackup] = useState(null);

  function openShareSheet(sharedBackup) {
    shareBackup(context, sharedBackup).catch((error) => showError('share_failed', error));
  }

  function startBackup() {
    task.runTask(async (options) => {
      const createdBackup = await createBackup(context, options);
      // The archive can complete after Cancel was tapped or the screen was left.
      if (options.signal.aborted) return;
      setBackup(createdBackup);
      openShareSheet(createdBackup);
    });
  }

  const [confirmSaved] = useBusyAction('settings_write_failed', async () => {
    await confirmBackup(context, backup);
    navigation.goBack();
    showToast('success', t('backup.confirmed'));
  });

  return {
    task,
    isCreated: backup !== null,
    startBackup,
    shareAgain: () => openShareSheet(backup),
    confirmSaved,
  };
}

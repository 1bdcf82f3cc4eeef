import { useNavigation } from '@react-navigation/native';
import { exportVisits } from '../../actions/exportVisits';
import DescriptionRow from '../../components/DescriptionRow';
import SectionLabel from '../../components/SectionLabel';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLocale } from '../../hooks/useLocale';
import { useNewerVisitCount } from '../../hooks/useNewerVisitCount';
import { useSetting } from '../../hooks/useSetting';

function useBackupDescription() {
  const { t, formatDate } = useLocale();
  const [lastBackupAt] = useSetting('lastBackupAt');
  const newerVisitCount = useNewerVisitCount(lastBackupAt);
  if (lastBackupAt === null) return t('backup.never');
  const lastMade = t('backup.lastMade', { date: formatDate(lastBackupAt, 'date') });
  if (newerVisitCount === 0) return lastMade;
  return `${lastMade} · ${t('backup.newerVisits', { count: newerVisitCount })}`;
}

export default function VisitDataSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const backupDescription = useBackupDescription();
  const [handleExport, isExporting] = useBusyAction('export_failed', exportVisits);

  return (
    <>
      <SectionLabel title={t('settings.yourVisits')} />
      <DescriptionRow
        isLast={false}
        icon="archive-outline"
        title={t('settings.backup')}
        description={backupDescription}
        onPress={() => navigation.navigate('Backup')}
      />
      <DescriptionRow
        isFirst={false}
        isLast={false}
        icon="share-outline"
        title={t('settings.export')}
        description={t('settings.exportNote')}
        isBusy={isExporting}
        onPress={handleExport}
      />
      <DescriptionRow
        isFirst={false}
        icon="download-outline"
        title={t('import.title')}
        description={t('settings.importNote')}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}

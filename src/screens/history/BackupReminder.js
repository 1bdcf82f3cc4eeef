import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useNewerVisitCount } from '../../hooks/useNewerVisitCount';
import { useSetting } from '../../hooks/useSetting';
import { useServices } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';

const REMINDER_VISIT_COUNT = 25;

/** After a dismissal, it returns when as many visits have been added again. */
export default function BackupReminder() {
  const { t } = useLocale();
  const { clock } = useServices();
  const navigation = useNavigation();
  const [lastBackupAt] = useSetting('lastBackupAt');
  const [dismissedAt, setDismissedAt] = useSetting('backupReminderDismissedAt');
  const countSinceBackup = useNewerVisitCount(lastBackupAt);
  const countSinceDismissal = useNewerVisitCount(dismissedAt ?? lastBackupAt);
  if (countSinceDismissal < REMINDER_VISIT_COUNT) return null;

  return (
    <Card style={[layout.row, styles.card]}>
      <Touchable onPress={() => navigation.navigate('Backup')} style={[layout.row, styles.link]}>
        <IconBadge name="archive-outline" size={38} />
        <View style={layout.fill}>
          <AppText variant="secondary">{t('backup.reminder', { count: countSinceBackup })}</AppText>
          <AppText variant="control" color="accent">
            {t('backup.reminderAction')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('backup.dismissReminder')}
        onPress={() => setDismissedAt(clock.getNow().toISOString())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm, paddingLeft: 14, paddingRight: SPACING.xs },
  link: { flex: 1, minHeight: MIN_TARGET_SIZE, gap: SPACING.md },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { syncCatalog } from '../../actions/syncCatalog';
import Button from '../../components/Button';
import DescriptionRow from '../../components/DescriptionRow';
import Notice from '../../components/Notice';
import SectionLabel from '../../components/SectionLabel';
import { SPACING } from '../../constants/theme';
import { getDayKey } from '../../domain/time/japanTime';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { useAppContext, useCatalogState } from '../../providers/AppContextProvider';

function ChangeNotice({ addedCount, closedCount, rejectedCount }) {
  const { t } = useLocale();
  const hasChanges = addedCount + closedCount > 0;
  const parts = [
    t(hasChanges ? 'catalog.changes' : 'catalog.noChanges', { addedCount, closedCount }),
  ];
  if (rejectedCount > 0) parts.push(t('catalog.rejected', { count: rejectedCount }));
  return <Notice tone="positive" icon="checkmark-circle" text={parts.join(' · ')} />;
}

export default function CatalogSection() {
  const { t, formatDate } = useLocale();
  const context = useAppContext();
  const today = useToday();
  const sync = useCatalogState((catalog) => catalog.sync);
  const [wasRefreshed, setWasRefreshed] = useState(false);

  function refreshCatalog(options) {
    setWasRefreshed(true);
    syncCatalog(context, options);
  }

  function getDescription() {
    if (sync.status === 'running') return t('catalog.refreshing');
    if (sync.lastSyncAt === null) return t('catalog.neverSynced');
    const formatName = getDayKey(sync.lastSyncAt) === today.dayKey ? 'todayTime' : 'dateTime';
    return t('catalog.synced', {
      stores: t('units.stores', { count: sync.storeCount }),
      time: formatDate(sync.lastSyncAt, formatName),
    });
  }

  return (
    <>
      <SectionLabel title={t('search.tabs.stores')} />
      <View style={styles.content}>
        <DescriptionRow
          icon="refresh-outline"
          title={t('catalog.refresh')}
          description={getDescription()}
          isBusy={sync.status === 'running'}
          onPress={() => refreshCatalog()}
        />
        {sync.status === 'idle' && wasRefreshed && <ChangeNotice {...sync} />}
        {sync.status === 'failed' && (
          <Notice
            text={t('catalog.refreshFailed', {
              reason: t(`catalog.errors.${sync.errorCode}`, { closedCount: sync.closedCount }),
            })}
          />
        )}
        {sync.status === 'failed' && sync.errorCode === 'mass_closure' && (
          <Button
            variant="secondary"
            label={t('catalog.applyAnyway')}
            onPress={() => refreshCatalog({ acceptedClosedCount: sync.closedCount })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});

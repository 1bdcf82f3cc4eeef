import { StyleSheet } from 'react-native';
import { syncCatalog } from '../actions/syncCatalog';
import { RADII, SPACING } from '../constants/theme';
import { useLocale } from '../hooks/useLocale';
import { useAppContext, useCatalogState, useSessionState } from '../providers/AppContextProvider';
import Button from './Button';
import Card from './Card';
import Message from './Message';
import Spinner from './Spinner';

const CONNECTION_ERROR_CODES = ['network', 'timeout'];

/** Shown until one sync has succeeded. */
export default function MissingCatalogCard({ isFloating = false }) {
  const { t } = useLocale();
  const context = useAppContext();
  const { status, errorCode } = useCatalogState((catalog) => catalog.sync);
  const isOffline = useSessionState((session) => session.isOffline);

  const failure =
    isOffline || CONNECTION_ERROR_CODES.includes(errorCode)
      ? { title: t('catalog.needsConnection'), body: t('catalog.offlineHint') }
      : { title: t('catalog.unavailable'), body: t(`catalog.errors.${errorCode}`) };

  return (
    <Card isFloating={isFloating} style={styles.card}>
      {status === 'failed' ? (
        <Message icon="cloud-offline-outline" {...failure}>
          <Button icon="refresh" label={t('common.retry')} onPress={() => syncCatalog(context)} />
        </Message>
      ) : (
        <Message
          icon="cloud-download-outline"
          title={t('catalog.downloading')}
          body={t('catalog.offlineHint')}
        >
          <Spinner />
        </Message>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 334,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
  },
});

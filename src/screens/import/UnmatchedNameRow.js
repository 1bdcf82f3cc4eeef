import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import PillButton from '../../components/PillButton';
import ListRow from '../../components/ListRow';
import { useStoreById } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';

/** A store name of the spreadsheet that matches no single store, and the choices for it. */
export default function UnmatchedNameRow({ group, onAssignStore, onPickStore, ...edges }) {
  const { t, formatPrefecture } = useLocale();
  const isAssigned = group.storeId !== null;
  const store = useStoreById(group.storeId ?? group.suggestedStoreId);

  function getStatus() {
    if (!store) return t('import.noMatch');
    const names = { name: store.name, prefecture: formatPrefecture(store.prefectureCode) };
    return t(isAssigned ? 'import.assigned' : 'import.suggested', names);
  }

  return (
    <ListRow style={styles.row} {...edges}>
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="bodyStrong" style={layout.fill}>
            {group.storeName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('units.visits', { count: group.rows.length })}
          </AppText>
        </View>
        <AppText variant="secondary" color={isAssigned ? 'visited' : 'textSecondary'}>
          {getStatus()}
        </AppText>
        <View style={layout.wrappedRow}>
          {store && !isAssigned && (
            <PillButton
              isActive
              label={t('import.accept')}
              onPress={() => onAssignStore(store.id)}
            />
          )}
          <PillButton label={t('import.pickStore')} onPress={onPickStore} />
          {isAssigned && (
            <PillButton label={t('import.skip')} onPress={() => onAssignStore(null)} />
          )}
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 6 },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import ScrollContent from '../components/ScrollContent';
import SummaryCard from '../components/SummaryCard';
import Touchable from '../components/Touchable';
import Wordmark from '../components/Wordmark';
import { RADII, SPACING } from '../constants/theme';
import { useProgress } from '../hooks/useCatalog';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';

const ROUTE_ICONS = {
  Map: 'map',
  Search: 'search',
  History: 'time',
  Review: 'stats-chart',
  Settings: 'settings',
};

function MenuItem({ routeName, isSelected, onPress }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const icon = ROUTE_ICONS[routeName];
  const label = t(`screens.${routeName}`);
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[layout.row, styles.item, isSelected && { backgroundColor: colors.surfaceSelected }]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color="accent" />
      <AppText variant="button">{label}</AppText>
    </Touchable>
  );
}

export default function DrawerMenu({ state, navigation }) {
  const { t } = useLocale();
  const { national } = useProgress();
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;

  function openRoute(routeName) {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <ScrollContent contentStyle={[styles.content, { paddingTop }]}>
      <View style={styles.inset}>
        <Wordmark />
      </View>
      <SummaryCard national={national} isCompact />
      <View role="menu" style={styles.menu}>
        {state.routes.map(({ key, name }, index) => (
          <MenuItem
            key={key}
            routeName={name}
            isSelected={index === state.index}
            onPress={() => openRoute(name)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.inset}>
        {t('about.disclaimer')}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  inset: { paddingHorizontal: SPACING.sm },
  menu: { flexGrow: 1 },
  item: { minHeight: 52, gap: SPACING.lg, paddingHorizontal: SPACING.lg, borderRadius: RADII.full },
});

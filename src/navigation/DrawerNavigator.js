import { createDrawerNavigator } from '@react-navigation/drawer';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../constants/theme';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../providers/ThemeProvider';
import HistoryScreen from '../screens/history/HistoryScreen';
import MapScreen from '../screens/map/MapScreen';
import ReviewScreen from '../screens/review/ReviewScreen';
import SearchScreen from '../screens/search/SearchScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import DrawerMenu from './DrawerMenu';

const Drawer = createDrawerNavigator();
const MAX_DRAWER_WIDTH = 304;

export default function DrawerNavigator() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width - MIN_TARGET_SIZE);
  return (
    <Drawer.Navigator
      backBehavior="history"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, { width, backgroundColor: colors.background }],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('drawer.close'),
      }}
    >
      {/* The edge swipe would conflict with panning the map. */}
      <Drawer.Screen name="Map" component={MapScreen} options={{ swipeEnabled: false }} />
      <Drawer.Screen name="Search" component={SearchScreen} />
      <Drawer.Screen name="History" component={HistoryScreen} />
      <Drawer.Screen name="Review" component={ReviewScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { borderTopRightRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
});

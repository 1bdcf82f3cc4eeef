import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../providers/ThemeProvider';
import AboutScreen from '../screens/about/AboutScreen';
import AchievementsScreen from '../screens/achievements/AchievementsScreen';
import BackupScreen from '../screens/backup/BackupScreen';
import CheckInScreen from '../screens/checkIn/CheckInScreen';
import ImportScreen from '../screens/import/ImportScreen';
import ManualCheckInScreen from '../screens/manualCheckIn/ManualCheckInScreen';
import PhotoViewerScreen from '../screens/photoViewer/PhotoViewerScreen';
import ShareScreen from '../screens/share/ShareScreen';
import StoreDetailScreen from '../screens/storeDetail/StoreDetailScreen';
import VisitDetailScreen from '../screens/visitDetail/VisitDetailScreen';
import DrawerNavigator from './DrawerNavigator';

const Stack = createNativeStackNavigator();

function getNavigationTheme({ isDark, colors }) {
  const { accent: primary, background, surface: card, textPrimary: text, border } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary, background, card, text, border },
  };
}

/** Reopens the form that was open when the app last stopped. */
function getInitialState(draft) {
  if (!draft) return undefined;
  return { routes: [{ name: 'Home' }, { name: 'CheckIn', params: { draft, isRestored: true } }] };
}

// Forms are pushed as cards: a native modal would cover the toast and the celebration.
function AppNavigator({ draft }) {
  const theme = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={getNavigationTheme(theme)} initialState={getInitialState(draft)}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={DrawerNavigator} />
        <Stack.Screen name="StoreDetail" component={StoreDetailScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="ManualCheckIn" component={ManualCheckInScreen} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <Stack.Screen name="Achievements" component={AchievementsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ presentation: 'transparentModal', animation: 'fade', gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default memo(AppNavigator);

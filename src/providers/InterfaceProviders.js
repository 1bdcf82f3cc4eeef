import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import LanguageProvider from './LanguageProvider';
import ThemeProvider from './ThemeProvider';

/** The providers that need no stored data, so the startup failure screen has them too. */
export default function InterfaceProviders({ appInfo, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LanguageProvider appInfo={appInfo}>
          <ThemeProvider>
            <StatusBar style="auto" />
            {children}
          </ThemeProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { reportError } from '../actions/diagnostics';
import Screen from '../components/Screen';
import { SERIF_FONT_FAMILY } from '../constants/theme';
import AppContextProvider from '../providers/AppContextProvider';
import AppContent from './AppContent';
import ErrorBoundary from './ErrorBoundary';
import FailureScreen from './FailureScreen';
import { useStartup } from './useStartup';

const FONTS = { [SERIF_FONT_FAMILY]: PlayfairDisplay_700Bold, ...Ionicons.font };

export default function Startup({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { context, draft, error, restartApp } = useStartup(services);
  // Without its fonts the app is still usable.
  const isLoading = !(areFontsLoaded || fontError) || !(context || error);

  useEffect(() => {
    if (!isLoading) services.splashScreen.hideSplash();
  }, [isLoading, services]);

  if (isLoading) return <Screen />;
  if (error) return <FailureScreen error={error} onRetry={restartApp} />;
  return (
    <ErrorBoundary
      onError={(renderError) => reportError(context, 'render_failed', renderError)}
      onRetry={restartApp}
    >
      <AppContextProvider context={context}>
        <AppContent draft={draft} />
      </AppContextProvider>
    </ErrorBoundary>
  );
}

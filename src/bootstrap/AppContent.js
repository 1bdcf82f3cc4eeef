import { View } from 'react-native';
import ToastHost from '../components/ToastHost';
import AppNavigator from '../navigation/AppNavigator';
import Celebration from '../screens/celebration/Celebration';
import { hasCelebrationCard } from '../screens/celebration/CelebrationCard';
import { useSessionState } from '../providers/AppContextProvider';
import { layout } from '../styles/layout';
import { useDeviceEvents } from './useDeviceEvents';

export default function AppContent({ draft }) {
  useDeviceEvents();
  const celebration = useSessionState((session) => session.celebration);
  const isCovered = celebration !== null && hasCelebrationCard(celebration);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
        <AppNavigator draft={draft} />
      </View>
      {celebration && <Celebration key={celebration.visitId} celebration={celebration} />}
      <ToastHost />
    </>
  );
}

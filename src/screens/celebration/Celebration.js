import { useCallback, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { showToast } from '../../components/ToastHost';
import { CONFETTI_COLORS } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocale } from '../../hooks/useLocale';
import { useAppContext } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';
import CelebrationCard, { hasCelebrationCard } from './CelebrationCard';

const CONFETTI_COUNT = 70;
const CONFETTI_RISE_MS = 450;
const CONFETTI_FALL_MS = 2800;

export default function Celebration({ celebration }) {
  const { t } = useLocale();
  const { services, state } = useAppContext();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const hasCard = hasCelebrationCard(celebration);
  const toastText = t('celebration.toast', { visitNumber: celebration.statistics.visitCount });

  const endCelebration = useCallback(() => state.session.setState({ celebration: null }), [state]);
  useBackHandler(hasCard, endCelebration);

  useEffect(() => {
    services.haptics.playSuccess();
    showToast('success', toastText);
  }, [services, toastText]);

  useEffect(() => {
    if (hasCard) return undefined;
    const timer = setTimeout(endCelebration, CONFETTI_RISE_MS + CONFETTI_FALL_MS);
    return () => clearTimeout(timer);
  }, [hasCard, endCelebration]);

  return (
    <>
      {hasCard && <CelebrationCard celebration={celebration} onDone={endCelebration} />}
      {!isMotionReduced && (
        <View testID="confetti" style={[layout.overlay, styles.confetti]}>
          <ConfettiCannon
            count={CONFETTI_COUNT}
            colors={CONFETTI_COLORS}
            origin={{ x: width / 2, y: -20 }}
            explosionSpeed={CONFETTI_RISE_MS}
            fallSpeed={CONFETTI_FALL_MS}
            fadeOut
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confetti: { pointerEvents: 'none', overflow: 'hidden' },
});

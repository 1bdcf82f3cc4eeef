import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN, SPACING } from '../constants/theme';
import { useBackHandler } from '../hooks/useBackHandler';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import IconButton from './IconButton';

const ANIMATION_DURATION_MS = 220;
// With the default of 4 points, a slight movement of the finger cancels a button press.
const MIN_SWIPE_DISTANCE = 16;

/**
 * A bottom sheet. With `isInline` it fills its parent instead of opening a native modal, so its
 * buttons can navigate at once, and a swipe closes it, so its content must not scroll.
 */
export default function Sheet({
  isVisible,
  title,
  onClose,
  isInline = false,
  hasBackdrop = true,
  onLayout,
  style,
  children,
}) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-animatable replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const surfaceStyle = {
    backgroundColor: colors.surface,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
  };

  // The library subscribes on mount, so the navigator's later subscription would take precedence.
  useBackHandler(isInline && isVisible, onClose);

  return (
    <Modal
      isVisible={isVisible}
      coverScreen={!isInline}
      swipeDirection={isInline ? 'down' : undefined}
      panResponderThreshold={MIN_SWIPE_DISTANCE}
      hasBackdrop={hasBackdrop}
      backdropColor={colors.scrim}
      backdropOpacity={0.75}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onSwipeComplete={onClose}
      style={[styles.modal, { paddingTop: insets.top + SPACING.xl }]}
    >
      <View
        role="dialog"
        onAccessibilityEscape={onClose}
        onLayout={onLayout}
        style={[styles.sheet, FLOATING_SHADOW, surfaceStyle, style]}
      >
        {isInline && <View style={[styles.handle, { backgroundColor: colors.border }]} />}
        {title && (
          <View style={[layout.row, styles.header]}>
            <AppText variant="heading" role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        )}
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    paddingTop: 10,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { alignSelf: 'center', width: 38, height: 4, marginBottom: SPACING.md, borderRadius: 2 },
  header: { paddingLeft: SPACING.xs, marginRight: -SPACING.sm, marginBottom: SPACING.xs },
});

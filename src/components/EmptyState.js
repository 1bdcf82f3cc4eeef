import { StyleSheet, View } from 'react-native';
import { SPACING, TONE_COLORS } from '../constants/theme';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import IconBadge from './IconBadge';
import Message from './Message';

/** A Message with a large illustration, for a screen or a list that has nothing else to show. */
export default function EmptyState({ icon, tone = 'neutral', ...messageProps }) {
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const { foreground, background } = TONE_COLORS[tone];
  const size = isSmallScreen ? 96 : 148;
  const ringStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: colors.borderStrong,
  };

  return (
    <View style={[styles.container, isSmallScreen && styles.smallContainer]}>
      <View style={[layout.centered, styles.ring, ringStyle]}>
        <IconBadge
          name={icon}
          size={size * 0.75}
          color={foreground}
          backgroundColor={tone === 'neutral' ? 'surfaceSelected' : background}
        />
      </View>
      <Message {...messageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xxl,
  },
  smallContainer: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg },
  ring: { alignSelf: 'center', borderWidth: 2, borderStyle: 'dashed' },
});

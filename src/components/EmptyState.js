import { StyleSheet, View } from 'react-native';
import { SPACING, TONE_COLORS } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import IconBadge from './IconBadge';
import Message from './Message';

/** A Message with a large illustration, for a screen or a list that has nothing else to show. */
export default function EmptyState({ icon, tone = 'neutral', ...messageProps }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[layout.centered, styles.ring, { borderColor: colors.borderStrong }]}>
        <IconBadge
          name={icon}
          size={108}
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
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  ring: {
    alignSelf: 'center',
    width: 148,
    height: 148,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: 74,
  },
});

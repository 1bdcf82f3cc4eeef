import { StyleSheet, View } from 'react-native';
import { RADII, TONE_COLORS } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import AppText from './AppText';

export default function Tag({ label, tone = 'positive' }) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 2, borderRadius: RADII.photo },
});

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';

/** An inline message. `children` are its buttons. */
export default function Notice({
  text,
  icon = 'alert-circle',
  tone = 'negative',
  style,
  children,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors.border };

  useEffect(() => {
    if (tone !== 'neutral') AccessibilityInfo.announceForAccessibility(text);
  }, [tone, text]);

  return (
    <View style={[layout.row, styles.notice, colorStyle, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="secondary" role="alert" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: RADII.photo },
  text: { flex: 1, paddingVertical: 10 },
});

import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function PillButton({ label, icon, isActive, ...touchableProps }) {
  const { colors } = useTheme();
  const foreground = isActive ? 'onPrimary' : 'textPrimary';
  const colorStyle = isActive
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[layout.row, styles.chip, colorStyle]}>
        <AppText variant="secondaryStrong" color={foreground}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    gap: SPACING.xs,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});

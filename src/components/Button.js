import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceSelected', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[layout.row, styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="button" color={foreground} style={[layout.shrink, layout.centeredText]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
});

import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADII } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color,
  isFloating = false,
  isBusy = false,
  disabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const floatingStyle = [
    FLOATING_SHADOW,
    { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  ];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[layout.centered, styles.button, isFloating && floatingStyle, style]}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={isFloating ? 22 : 24} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADII.full },
});

import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/theme';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function TextButton({ label, icon, color = 'accent', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[layout.row, styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="control" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: 6,
  },
});

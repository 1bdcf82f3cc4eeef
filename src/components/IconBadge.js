import { View } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import Icon from './Icon';

export default function IconBadge({
  name,
  size = 40,
  color = 'accent',
  backgroundColor = 'surfaceMuted',
  borderRadius = size / 2,
}) {
  const { colors } = useTheme();
  const badgeStyle = { width: size, height: size, borderRadius };
  return (
    <View style={[layout.centered, badgeStyle, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name={name} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

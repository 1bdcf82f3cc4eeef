import { ActivityIndicator } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';

export default function Spinner({ color = 'accent', size = 'small' }) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} size={size} />;
}

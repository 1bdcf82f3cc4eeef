import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../providers/ThemeProvider';

export default function Icon({ name, size = 20, color = 'textPrimary' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

import { View } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';

export default function Screen({ children }) {
  const { colors } = useTheme();
  return <View style={[layout.fill, { backgroundColor: colors.background }]}>{children}</View>;
}

import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, SCREEN_MARGIN } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';

/** The dark floating pill of toasts and the offline banner. */
export default function StatusPill({ icon, iconColor = 'onSummaryAccent', text }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.summarySurface, borderColor: colors.summaryBorder };
  return (
    <View style={[layout.row, styles.pill, FLOATING_SHADOW, colorStyle]}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="control" color="onSummarySurface" style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 22,
  },
});

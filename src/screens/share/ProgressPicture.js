import { StyleSheet, View } from 'react-native';
import ShadedJapanMap from '../../components/ShadedJapanMap';
import SummaryCard from '../../components/SummaryCard';
import Wordmark from '../../components/Wordmark';
import { SPACING } from '../../constants/theme';
import { useProgress } from '../../hooks/useCatalog';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';

export default function ProgressPicture() {
  const { colors } = useTheme();
  const progress = useProgress();
  return (
    <View style={[styles.picture, { backgroundColor: colors.surface }]}>
      <View style={layout.centered}>
        <Wordmark />
      </View>
      <ShadedJapanMap progress={progress} />
      <SummaryCard national={progress.national} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: SPACING.md, padding: SPACING.lg },
});

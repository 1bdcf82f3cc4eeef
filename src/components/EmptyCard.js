import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Card from './Card';

/** The empty state of one section of a screen. */
export default function EmptyCard({ text }) {
  return (
    <Card style={styles.card}>
      <AppText color="textSecondary" style={layout.centeredText}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
});

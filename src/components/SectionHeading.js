import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import AppText from './AppText';

/** A serif heading, followed by a `note` or by a button in `children`. */
export default function SectionHeading({ title, note, children }) {
  return (
    <View style={[layout.wrappedRow, styles.heading]}>
      <AppText variant="heading" role="heading" style={layout.shrink}>
        {title}
      </AppText>
      {note && (
        <AppText variant="secondaryStrong" color="textSecondary">
          {note}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.md,
  },
});

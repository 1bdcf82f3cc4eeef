import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import AppText from './AppText';

/** A small label above a field or a group of rows. */
export default function SectionLabel({ title, note, noteColor = 'accent' }) {
  return (
    <View style={[layout.row, styles.label]}>
      <AppText variant="label" color="accent" role="heading" style={layout.fill}>
        {title}
      </AppText>
      {note && (
        <AppText variant="captionStrong" color={noteColor}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: 2 },
});

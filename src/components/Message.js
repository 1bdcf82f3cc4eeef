import { StyleSheet, View } from 'react-native';
import { SPACING, TONE_COLORS } from '../constants/theme';
import { layout } from '../styles/layout';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** A centred icon, title and explanation. `children` are the next steps. */
export default function Message({ icon, tone = 'neutral', title, body, children }) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.message}>
      {icon && (
        <View style={styles.icon}>
          <IconBadge name={icon} size={72} color={foreground} backgroundColor={background} />
        </View>
      )}
      <AppText variant="heading" role="heading" style={layout.centeredText}>
        {title}
      </AppText>
      {body && (
        <AppText color="textSecondary" style={layout.centeredText}>
          {body}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs },
  icon: { alignSelf: 'center', marginBottom: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});

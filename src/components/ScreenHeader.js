import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import AppText from './AppText';
import NavigationButton from './NavigationButton';

/** `children` are the buttons at the end of the header. */
export default function ScreenHeader({ title, buttonType = 'back', children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.row, styles.header, { marginTop: insets.top }]}>
      <NavigationButton type={buttonType} />
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2} style={layout.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: 6, paddingVertical: SPACING.sm },
});

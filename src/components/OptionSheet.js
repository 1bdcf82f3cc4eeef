import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import Sheet from './Sheet';
import Touchable from './Touchable';

/** A single choice among `options`: `{ value, label, icon?, note?, isDisabled? }`. */
export default function OptionSheet({ options, selectedValue, onSelect, ...sheetProps }) {
  const { colors } = useTheme();

  function selectOption(value) {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ScrollView role="radiogroup">
        {options.map(({ value, label, icon, note, isDisabled }) => {
          const isSelected = value === selectedValue;
          const selectedStyle = isSelected && { backgroundColor: colors.surfaceMuted };
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => selectOption(value)}
              style={[layout.row, styles.option, selectedStyle]}
            >
              {icon && <Icon name={icon} color="accent" />}
              <View style={layout.fill}>
                <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</AppText>
                {note && (
                  <AppText variant="secondary" color="textSecondary">
                    {note}
                  </AppText>
                )}
              </View>
              {isSelected && <Icon name="checkmark" color="accent" />}
            </Touchable>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.photo,
  },
});

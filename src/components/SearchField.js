import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, RADII, SPACING } from '../constants/theme';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../providers/ThemeProvider';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

/** `ref.clearText()` empties the field. A `leadingButton` moves the search icon to the end. */
export default function SearchField({
  ref,
  initialText = '',
  placeholder,
  onChangeText,
  leadingButton,
  isFloating = false,
  ...inputProps
}) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText);
  const hasText = text !== '';

  function changeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  function clearText() {
    inputRef.current.clear();
    changeText('');
  }

  useImperativeHandle(ref, () => ({ clearText }));

  const searchIcon = (
    <View style={styles.icon}>
      <Icon name="search" color={leadingButton ? 'textPrimary' : 'textSecondary'} />
    </View>
  );
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={[styles.field, colorStyle, isFloating && FLOATING_SHADOW]}>
      {leadingButton ?? searchIcon}
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        text={text}
        placeholder={placeholder}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={1.3}
        onChangeText={changeText}
        style={styles.input}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearText')}
          onPress={clearText}
        />
      )}
      {!hasText && leadingButton && searchIcon}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  icon: { paddingHorizontal: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

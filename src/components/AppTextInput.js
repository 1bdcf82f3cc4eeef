import { useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';

function UncontrolledInput({ text, ...inputProps }) {
  const [defaultValue] = useState(text);
  return <TextInput defaultValue={defaultValue} {...inputProps} />;
}

/**
 * A text input that sets neither `value` nor `maxLength`, because both interrupt Japanese
 * composition on iOS. The native input reverts to `defaultValue` when its colour or font size
 * changes, so it is then mounted again with the current `text`.
 */
export default function AppTextInput({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <UncontrolledInput
      key={`${isDark}:${fontScale}`}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[{ color: colors.textPrimary, fontSize: 15 }, style]}
      {...inputProps}
    />
  );
}

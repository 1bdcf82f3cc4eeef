import { Text } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import { SERIF_VARIANTS, typography } from '../styles/typography';

const JAPANESE_CHARACTER = /[\u3000-\u9fff\uff00-\uffef]/;
const MAX_FONT_SCALE = 2;

/** The serif font has no Japanese glyphs, so Japanese headings use the bold system font. */
function getFontStyle(variant, children) {
  if (!SERIF_VARIANTS.includes(variant)) return null;
  const isJapanese = typeof children === 'string' && JAPANESE_CHARACTER.test(children);
  return isJapanese ? typography.systemBold : typography.serif;
}

/** `color` is the name of a theme colour, as in every shared component. */
export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        getFontStyle(variant, children),
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

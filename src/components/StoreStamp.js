import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { REGION_COLORS } from '../constants/theme';
import { getRegion } from '../domain/geography/regions';
import { layOutStampRim } from '../domain/stamps/stampLayout';
import { getStampOutline } from '../domain/stamps/stampOutline';
import { useTheme } from '../providers/ThemeProvider';

function joinValues(glyphs, property) {
  return glyphs.map((glyph) => glyph[property].toFixed(2)).join(' ');
}

/**
 * Draws a line as one node with a position and a rotation per glyph. With TextPath the length of
 * the line would depend on each platform's font, and a long name could run into the caption.
 */
function ArcText({ line: { fontSize, glyphs }, color }) {
  return (
    <Text
      x={joinValues(glyphs, 'x')}
      y={joinValues(glyphs, 'y')}
      rotate={joinValues(glyphs, 'rotation')}
      fill={color}
      fontFamily="System"
      fontSize={fontSize}
      fontWeight="bold"
      kerning={0}
      // iOS would merge katakana words such as ビル into one square glyph.
      style={{ fontVariantLigatures: 'none' }}
    >
      {glyphs.map((glyph) => glyph.character).join('')}
    </Text>
  );
}

/** The stamp of a visited store. It is decorative: the caller provides the accessible label. */
function StoreStamp({ store, firstVisitedAt, size }) {
  const { colors } = useTheme();
  const color = REGION_COLORS[getRegion(store.prefectureCode).id];
  const { nameLines, captionLine, dots } = layOutStampRim(store, firstVisitedAt);

  return (
    <View aria-hidden testID="store-stamp">
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={97} fill={colors.stampSurface} stroke={color} strokeWidth={5} />
        <Circle r={90} fill="none" stroke={color} strokeWidth={1.3} />
        <Circle r={59} fill={color} fillOpacity={0.11} stroke={color} strokeWidth={1.8} />
        <Path d={getStampOutline(store.prefectureCode)} fill={color} />
        {[...nameLines, captionLine].map((line, index) => (
          <ArcText key={index} line={line} color={color} />
        ))}
        {dots.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3} fill={color} />
        ))}
      </Svg>
    </View>
  );
}

export default memo(StoreStamp);

// Approximate advances of a bold sans-serif font in em. Any other character is full-width.
const GLYPH_WIDTHS = [
  [/[ Iijl.,:;'!|]/, 0.3],
  [/[frt()·/-]/, 0.38],
  [/[MWmw]/, 0.88],
  [/[EFJLSTYZ]/, 0.6],
  [/[A-Z&]/, 0.69],
  [/[!-\u024f]/, 0.58],
];

function getGlyphWidth(character) {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
}

/** Returns the width of `text` in em, with `letterSpacing` em around each character. */
export function measureText(text, letterSpacing) {
  return [...text].reduce(
    (width, character) => width + getGlyphWidth(character) + letterSpacing,
    0
  );
}

/**
 * Centres `text` on the `top` or `bottom` side of a circle around the origin, reading left to
 * right, with its baseline at `radius`. Each glyph is `{ character, x, y, rotation }`: the start of
 * its baseline, and its clockwise rotation about that point in degrees. Spaces have no glyph.
 */
export function layOutArcText(text, { side, radius, fontSize, letterSpacing }) {
  const direction = side === 'top' ? 1 : -1;
  const glyphs = [];
  let arcOffset = (-measureText(text, letterSpacing) * fontSize) / 2;

  for (const character of text) {
    const advance = measureText(character, letterSpacing) * fontSize;
    const halfWidth = (getGlyphWidth(character) * fontSize) / 2;
    const angle = (arcOffset + advance / 2) / radius;
    arcOffset += advance;
    if (character === ' ') continue;
    glyphs.push({
      character,
      x: radius * Math.sin(angle) - halfWidth * Math.cos(angle),
      y: -direction * (radius * Math.cos(angle) + halfWidth * Math.sin(angle)),
      rotation: (direction * angle * 180) / Math.PI,
    });
  }
  return { fontSize, glyphs };
}

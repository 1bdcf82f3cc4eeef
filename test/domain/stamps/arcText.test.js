import { layOutArcText, measureText } from '../../../src/domain/stamps/arcText';

function getGlyphs(text, side) {
  return layOutArcText(text, { side, radius: 70, fontSize: 10, letterSpacing: 0 }).glyphs;
}

test('measures a digit narrower than a kanji', () => {
  expect([measureText('1', 0), measureText('店', 0)]).toEqual([0.58, 1]);
});

test.each([
  ['top', -70],
  ['bottom', 70],
])('centres a single glyph upright on the %s side', (side, y) => {
  expect(getGlyphs('店', side)).toEqual([
    { character: '店', x: -5, y, rotation: expect.closeTo(0) },
  ]);
});

test.each([
  ['top', [-4, 4]],
  ['bottom', [4, -4]],
])('rotates glyphs to follow the %s side', (side, expected) => {
  expect(getGlyphs('本店', side).map(({ rotation }) => Math.round(rotation))).toEqual(expected);
});

test('creates no glyph for a space', () => {
  expect(getGlyphs('A B', 'top').map(({ character }) => character)).toEqual(['A', 'B']);
});

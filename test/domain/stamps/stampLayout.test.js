import fc from 'fast-check';
import { layOutStampRim } from '../../../src/domain/stamps/stampLayout';

function layOutName(name) {
  return layOutStampRim({ name, prefectureCode: 46 }, '2025-04-05T15:00:00.000Z');
}

function getText({ glyphs }) {
  return glyphs.map(({ character }) => character).join('');
}

test('captions the stamp with the prefecture and the date in Japan time', () => {
  expect(getText(layOutName('本店').captionLine)).toBe('KAGOSHIMA·2025.04.06');
});

test('sets a short name at full size', () => {
  expect(layOutName('港公園店').nameLines).toMatchObject([{ fontSize: 18 }]);
});

test('shrinks a longer name to keep it on one line', () => {
  expect(layOutName('あ'.repeat(15)).nameLines).toMatchObject([{ fontSize: 14 }]);
});

test('wraps a long name at a space', () => {
  const { nameLines } = layOutName('みなとショッピングセンター 本館グランドフロア店');

  expect(nameLines.map(getText)).toEqual(['みなとショッピングセンター', '本館グランドフロア店']);
});

test('shows all of a name of 35 full-width characters in every prefecture', () => {
  const name = 'あ'.repeat(35);

  for (let prefectureCode = 1; prefectureCode <= 47; prefectureCode += 1) {
    const { nameLines } = layOutStampRim({ name, prefectureCode }, '2025-04-05T15:00:00.000Z');
    expect(nameLines.map(getText).join('')).toBe(name);
  }
});

test('truncates a name that exceeds two lines', () => {
  expect(getText(layOutName('あ'.repeat(60)).nameLines[1])).toMatch(/あ…$/);
});

test('keeps every glyph of any name between the two rings', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (name) => {
      const glyphs = layOutName(name).nameLines.flatMap((line) => line.glyphs);
      return glyphs
        .map(({ x, y }) => Math.hypot(x, y))
        .every((radius) => radius > 59 && radius < 90);
    })
  );
});

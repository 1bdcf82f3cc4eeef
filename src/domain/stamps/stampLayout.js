import { getPrefecture } from '../geography/prefectures';
import { toJapanTime } from '../time/japanTime';
import { layOutArcText, measureText } from './arcText';

// Lengths are in stamp units: the stamp is centred on the origin and has a radius of 100.
// Angles are in radians, and letter spacing is in em.
const RIM_RADIUS = 74.5;
const CAPTION_STYLE = { side: 'bottom', radius: 79, fontSize: 12.5, letterSpacing: 0.14 };
const NAME_LETTER_SPACING = 0.02;
const ONE_LINE_FONT_SIZES = [18, 17, 16, 15, 14, 13];
const TWO_LINE_FONT_SIZE = 12;
const LINE_SPACING = 13.4;
// The centre of a Japanese glyph is this far above its baseline, in em.
const GLYPH_CENTER_HEIGHT = 0.38;
// The gap at each end of the name, which holds a dot.
const GAP_ANGLE = 0.3;

// Omitted from names: react-native-svg consumes two glyph positions for each such character.
const SURROGATE_PAIRS = /[\u{10000}-\u{10ffff}]/gu;

function getArcAngle(text, { radius, fontSize, letterSpacing }) {
  return (measureText(text, letterSpacing) * fontSize) / radius;
}

function createNameStyle(fontSize, centerRadius) {
  const radius = centerRadius - GLYPH_CENTER_HEIGHT * fontSize;
  return { side: 'top', radius, fontSize, letterSpacing: NAME_LETTER_SPACING };
}

/** Returns the length of the longest prefix of `text` that spans at most `maxAngle`. */
function countFittingCharacters(text, style, maxAngle) {
  let angle = 0;
  for (let index = 0; index < text.length; index += 1) {
    angle += getArcAngle(text[index], style);
    if (angle > maxAngle) return index;
  }
  return text.length;
}

function truncateText(text, style, maxAngle) {
  if (getArcAngle(text, style) <= maxAngle) return text;
  const length = countFittingCharacters(text, style, maxAngle - getArcAngle('…', style));
  return `${text.slice(0, length)}…`;
}

/** Breaks `name` at the space nearest its middle that lets both lines fit, else at the middle. */
function wrapName(name, maxAngle) {
  const outerStyle = createNameStyle(TWO_LINE_FONT_SIZE, RIM_RADIUS + LINE_SPACING / 2);
  const innerStyle = createNameStyle(TWO_LINE_FONT_SIZE, RIM_RADIUS - LINE_SPACING / 2);
  const outerShare = outerStyle.radius / (outerStyle.radius + innerStyle.radius);
  const balancedAngle = Math.min(getArcAngle(name, outerStyle) * outerShare, maxAngle);
  const middleIndex = countFittingCharacters(name, outerStyle, balancedAngle);
  const [breakIndex = middleIndex] = [...name.matchAll(/ /g)]
    .map((match) => match.index)
    .filter((index) => getArcAngle(name.slice(0, index), outerStyle) <= maxAngle)
    .filter((index) => getArcAngle(name.slice(index + 1), innerStyle) <= maxAngle)
    .sort((first, second) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex));
  return [
    { text: name.slice(0, breakIndex).trim(), style: outerStyle },
    { text: truncateText(name.slice(breakIndex).trim(), innerStyle, maxAngle), style: innerStyle },
  ];
}

/** Returns one line at the largest font size that spans at most `maxAngle`, else two lines. */
function fitName(name, maxAngle) {
  const style = ONE_LINE_FONT_SIZES.map((fontSize) => createNameStyle(fontSize, RIM_RADIUS)).find(
    (candidate) => getArcAngle(name, candidate) <= maxAngle
  );
  return style ? [{ text: name, style }] : wrapName(name, maxAngle);
}

/** Returns the text around a stamp's rim (see `layOutArcText`) and the two dots that divide it. */
export function layOutStampRim({ name, prefectureCode }, firstVisitedAt) {
  const prefectureName = getPrefecture(prefectureCode).nameEn.toUpperCase();
  const caption = `${prefectureName} · ${toJapanTime(firstVisitedAt).format('YYYY.MM.DD')}`;
  const captionAngle = getArcAngle(caption, CAPTION_STYLE);

  const normalizedName = name.normalize('NFKC').replace(SURROGATE_PAIRS, '').replace(/\s+/g, ' ');
  const lines = fitName(normalizedName, 2 * Math.PI - captionAngle - 2 * GAP_ANGLE);
  const nameAngle = Math.max(...lines.map(({ text, style }) => getArcAngle(text, style)));

  // Measured from the top: halfway between the end of the name and the end of the caption.
  const dotAngle = (nameAngle / 2 + Math.PI - captionAngle / 2) / 2;
  const dotX = RIM_RADIUS * Math.sin(dotAngle);
  const dotY = -RIM_RADIUS * Math.cos(dotAngle);

  return {
    nameLines: lines.map(({ text, style }) => layOutArcText(text, style)),
    captionLine: layOutArcText(caption, CAPTION_STYLE),
    dots: [
      { x: -dotX, y: dotY },
      { x: dotX, y: dotY },
    ],
  };
}

const NO_RATING = /^([-‐–—―−ー]*|n\/a|なし|無し|未評価)$/;
const NUMBER = /^[★☆星]?(\d+)(?:[.,]0+)?(?:\/5|点|つ星?|[★☆]|stars?)?$/;
const FILLED_STARS = /^(★+)☆*$/;
// Five outlined stars are excluded, because they can mean either five or none.
const OUTLINED_STARS = /^(☆{1,4})$/;

/** Returns the number in a cell such as `4`, `4.0` or `★★★★☆`; null for none; NaN if unreadable. */
export function parseRating(text) {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|\uFE0E|\uFE0F/g, '')
    .replace(/⭐/g, '★');
  if (NO_RATING.test(compactText)) return null;

  const numberMatch = NUMBER.exec(compactText);
  if (numberMatch) return Number(numberMatch[1]);
  const starMatch = FILLED_STARS.exec(compactText) ?? OUTLINED_STARS.exec(compactText);
  return starMatch ? starMatch[1].length : NaN;
}

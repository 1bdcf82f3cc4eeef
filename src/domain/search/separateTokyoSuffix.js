/**
 * Rewrites 東京都 in a search key so that it no longer contains 京都. Apply it to both the indexed
 * text and the term: a search for Kyoto then skips Tokyo's addresses, and 東京都 still matches.
 */
export function separateTokyoSuffix(key) {
  return key.replace(/東京都/g, '東京_都');
}

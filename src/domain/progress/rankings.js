import { compareText } from '../collections/compare';
import { getRemainingCount, isComplete } from './progress';

const RANKING_LENGTH = 10;
const CLOSEST_PREFECTURE_COUNT = 3;

/** Returns the top ten of store statistics or prefectures: by visit count, then by last visit. */
export function rankByVisitCount(entries) {
  return Array.from(entries)
    .filter(({ visitCount }) => visitCount > 0)
    .sort(
      (first, second) =>
        second.visitCount - first.visitCount ||
        compareText(second.lastVisitedAt, first.lastVisitedAt)
    )
    .slice(0, RANKING_LENGTH);
}

/** Returns the started prefectures with the fewest stores left. */
export function findClosestToComplete(prefectures) {
  return prefectures
    .filter((prefecture) => prefecture.visitedCount > 0 && !isComplete(prefecture))
    .sort(
      (first, second) =>
        getRemainingCount(first) - getRemainingCount(second) ||
        second.visitedCount - first.visitedCount
    )
    .slice(0, CLOSEST_PREFECTURE_COUNT);
}

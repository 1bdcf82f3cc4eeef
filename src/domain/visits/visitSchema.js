import { z } from 'zod';
import { MAX_COMMENT_LENGTH, MAX_RATING } from '../../constants/limits';

/** Counts Unicode code points, as SQLite's `length()` does. */
export function getCommentLength(comment) {
  return Array.from(comment).length;
}

/** The rules of a visit's editable fields, for the form and for imports. Messages are error codes. */
export function createVisitSchema(now) {
  return z.object({
    visitedAt: z.iso
      .datetime({ precision: 3, error: 'invalid_date', abort: true })
      .refine((visitedAt) => Date.parse(visitedAt) <= now.getTime(), 'future_date'),
    rating: z.int('invalid_rating').min(1, 'invalid_rating').max(MAX_RATING, 'invalid_rating'),
    comment: z
      .string('invalid_comment')
      .refine((comment) => getCommentLength(comment) <= MAX_COMMENT_LENGTH, 'comment_too_long')
      // SQLite bindings truncate text at U+0000.
      .refine((comment) => !comment.includes('\0'), 'invalid_comment'),
  });
}

/** Returns an error code for each invalid field, keyed by field name. */
export function getVisitErrors(visit, now) {
  const { error } = createVisitSchema(now).safeParse(visit);
  return Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));
}

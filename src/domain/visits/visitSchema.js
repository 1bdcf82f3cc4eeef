import { z } from 'zod';
import { MAX_COMMENT_LENGTH, MAX_RATING } from '../../constants/limits';

/** Counts Unicode code points, as SQLite's `length()` does. */
export function getCommentLength(comment) {
  return Array.from(comment).length;
}

const instantSchema = z.iso.datetime({ precision: 3, error: 'invalid_date', abort: true });
const ratingSchema = z
  .int('invalid_rating')
  .min(1, 'invalid_rating')
  .max(MAX_RATING, 'invalid_rating');
const commentSchema = z
  .string('invalid_comment')
  .refine((comment) => getCommentLength(comment) <= MAX_COMMENT_LENGTH, 'comment_too_long')
  // SQLite bindings truncate text at U+0000.
  .refine((comment) => !comment.includes('\0'), 'invalid_comment');

function createFieldSchemas(now) {
  return {
    visitedAt: instantSchema.refine(
      (instant) => Date.parse(instant) <= now.getTime(),
      'future_date'
    ),
    rating: ratingSchema,
    comment: commentSchema,
  };
}

/** The rules of a visit's editable fields. Messages are error codes. */
export function createVisitSchema(now) {
  return z.object(createFieldSchemas(now));
}

/** Returns an error code for each invalid field, keyed by field name. */
export function getVisitErrors(visit, now) {
  const errors = {};
  for (const [field, schema] of Object.entries(createFieldSchemas(now))) {
    const { error } = schema.safeParse(visit[field]);
    if (error) errors[field] = error.issues[0].message;
  }
  return errors;
}

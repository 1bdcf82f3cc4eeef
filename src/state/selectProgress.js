import memoizeOne from 'memoize-one';
import { computeProgress } from '../domain/progress/progress';

/** Computes the progress once for each change, however many screens and actions use it. */
export const selectProgress = memoizeOne(computeProgress);

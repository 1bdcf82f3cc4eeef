import { z } from 'zod';

const requiredText = z.string().trim().min(1);
const identifier = z.union([requiredText, z.number().transform(String)]);
const numeric = z.union([z.number(), requiredText.transform(Number)]);

/** A store as a feed or an export file describes it. The ranges of `lat` and `lng` enclose Japan. */
export const storeSchema = z
  .object({
    id: identifier.nullish(),
    sourceId: identifier,
    name: requiredText,
    address: z.string().trim(),
    prefectureCode: numeric.pipe(z.int().min(1).max(47)),
    lat: numeric.pipe(z.number().min(20).max(46)),
    lng: numeric.pipe(z.number().min(122).max(154)),
    officialUrl: z
      .string()
      .trim()
      .regex(/^https?:\/\/\S+$/i)
      .nullable()
      .catch(null),
    status: z.enum(['open', 'closed']).nullish(),
  })
  .transform((store) => ({
    ...store,
    id: store.id ?? store.sourceId,
    status: store.status ?? 'open',
  }));

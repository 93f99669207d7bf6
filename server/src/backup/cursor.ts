import { z } from 'zod';
import { ApiError } from '../errors.js';
import { COLLECTIONS, type Collection } from './schemas.js';

/** The last record that a restore has received. */
export interface Cursor {
  collection: Collection;
  id: string;
}

const cursorPartsSchema = z.tuple([z.enum(COLLECTIONS), z.guid()]);

export function encodeCursor({ collection, id }: Cursor): string {
  return `${collection}.${id}`;
}

export function decodeCursor(encodedCursor: string): Cursor {
  const result = cursorPartsSchema.safeParse(encodedCursor.split('.'));
  if (!result.success) {
    throw new ApiError('invalid_cursor', 'cursor must be the nextCursor of a page');
  }
  const [collection, id] = result.data;
  return { collection, id };
}

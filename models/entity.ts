import uuid from 'react-native-uuid';
import {z} from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

export const idSchema = z.string().min(1);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export const countSchema = z.int().nonnegative();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

export function createId(): string {
  return uuid.v4();
}

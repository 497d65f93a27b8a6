import {z} from 'zod';
import {MAX_AREA_HA} from './area';
import {idSchema, nameSchema, noteSchema, timestampSchema} from './entity';

export const farmSchema = z.object({
  id: idSchema,
  name: nameSchema,
  note: noteSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Farm = z.infer<typeof farmSchema>;

export const fieldSchema = z.object({
  id: idSchema,
  farmId: idSchema,
  name: nameSchema,
  areaHa: z.number().positive().max(MAX_AREA_HA).nullable(),
  note: noteSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Field = z.infer<typeof fieldSchema>;

/** Returns a comparison key that ignores case, spacing and Unicode form. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, '').toLowerCase();
}

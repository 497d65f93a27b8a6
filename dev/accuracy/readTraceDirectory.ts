import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {zoneSchema} from '../../models/zone';
import {parseTrace} from '../replay/parseTrace';
import type {AccuracyCase} from './accuracyCase';

const periodSchema = z
  .object({
    enteredAtMs: z.number().nullable(),
    exitedAtMs: z.number().nullable(),
  })
  .transform(({enteredAtMs, exitedAtMs}) => ({
    enteredAt: enteredAtMs,
    exitedAt: exitedAtMs,
  }));

const manifestSchema = z.array(
  zoneSchema.extend({
    id: z.string(),
    file: z.string(),
    visits: z.array(periodSchema),
    driveThroughs: z.array(periodSchema),
  }),
);

/** Reads the cases that `manifest.json` in `directory` lists. */
export function readTraceDirectory(directory: string): AccuracyCase[] {
  const readText = (file: string) =>
    readFileSync(join(directory, file), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(readText('manifest.json')));
  return manifest.map(({id, file, visits, driveThroughs, ...zone}) => ({
    name: id,
    zone,
    fixes: parseTrace(readText(file)),
    visits,
    driveThroughs,
  }));
}

import {z} from 'zod';
import {idSchema, timestampSchema} from './entity';
import {latitudeSchema, longitudeSchema} from './zone';

/** A confirmed side change. It is GPS evidence and is never edited. */
export const zoneEventSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  type: z.enum(['enter', 'exit']),
  counted: z.boolean(),
  /** The operation's `autoCount` after this event; null when not counted. */
  countNo: z.int().positive().nullable(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().positive(),
  at: timestampSchema,
});
export type ZoneEvent = z.infer<typeof zoneEventSchema>;

/**
 * Returns the QR content: a geo URI labelled with the event's type and time.
 * The label follows `?` because ZXing's geo parser rejects it anywhere else.
 */
export function getEventGeoUri(event: ZoneEvent): string {
  const position = `${event.lat.toFixed(6)},${event.lon.toFixed(6)}`;
  const isoTime = `${new Date(event.at).toISOString().slice(0, 19)}Z`;
  return `geo:${position}?q=${position}(${event.type}%20${isoTime})`;
}

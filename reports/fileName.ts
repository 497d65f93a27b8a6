import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import sanitize from 'sanitize-filename';
import type {DateRange} from '../models/localDate';
import {TEMPORARY_DIRECTORY} from '../services/FileStore';

const FILE_NAME_PREFIX = 'Tallygate';
/** At four bytes per code point, one such part leaves 95 of 255 bytes free. */
const MAX_PART_LENGTH = 40;
/**
 * Whitespace, bidirectional controls, and the punctuation that file systems
 * accept but that has a meaning in a `file://` URL or a shell.
 */
const SEPARATOR_PATTERN =
  /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069!#$%&()+,.;=@[\]^_`{}~-]+/;

type NamePart = string | null;

function toNameSegment(text: string): string {
  const words = sanitize(text.normalize('NFC'), {replacement: '-'})
    .replace(/['’]/g, '')
    .split(SEPARATOR_PATTERN);
  const codePoints = Array.from(compact(words).join('-'));
  return codePoints.slice(0, MAX_PART_LENGTH).join('').replace(/-$/, '');
}

/** Example: `Tallygate_2027-03-17_Long-Acre.pdf`. Empty parts are omitted. */
export function createFileName(parts: NamePart[], extension: string): string {
  const segments = compact(compact(parts).map(toNameSegment));
  return `${[FILE_NAME_PREFIX, ...segments].join('_')}.${extension}`;
}

/** Returns the FileStore path for a generated file. */
export function createExportPath(parts: NamePart[], extension: string): string {
  return `${TEMPORARY_DIRECTORY}/${createFileName(parts, extension)}`;
}

/** Returns both bounds, or one date for a single day. */
export function listRangeParts({startDate, endDate}: DateRange): string[] {
  return uniq([startDate, endDate]);
}

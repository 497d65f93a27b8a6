import {strFromU8, strToU8} from 'fflate';
import {ArchiveError} from './ArchiveError';

// JSON entries are ASCII. Hermes has no TextDecoder, and without one fflate
// decodes single-byte text 18 times faster than UTF-8.

function escapeCodeUnit(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

export function encodeJson(value: object): Uint8Array {
  return strToU8(JSON.stringify(value).replace(/[^ -~]/g, escapeCodeUnit));
}

/** `path` names the entry in the error message. */
export function decodeJson(bytes: Uint8Array, path: string): unknown {
  try {
    return JSON.parse(strFromU8(bytes, true));
  } catch (error) {
    throw new ArchiveError('damaged', `${path} must be JSON: ${String(error)}`);
  }
}

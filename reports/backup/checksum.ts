import {noop} from 'es-toolkit/function/noop';
import {ZipPassThrough} from 'fflate';

/**
 * Returns the CRC-32 as a signed integer. fflate computes it only for an entry
 * that it writes, and never verifies it when it extracts one.
 */
export function computeChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = noop;
  entry.push(bytes, true);
  return entry.crc;
}

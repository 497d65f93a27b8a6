import {deburr} from 'es-toolkit/string/deburr';

/** Ignores case, accents and punctuation, and reads "ue" as "ü". */
function toSearchKey(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s.,'’"-]/g, '')
    .replace(/([aou])e/g, '$1');
}

/** Returns true if `text` contains every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const textKey = text.split(/\s+/).map(toSearchKey).join('');
  return query.split(/\s+/).every(word => textKey.includes(toSearchKey(word)));
}

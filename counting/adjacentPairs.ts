import {zip} from 'es-toolkit/array/zip';

/** Example: `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function listAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return zip(items.slice(0, -1), items.slice(1));
}

import {useState} from 'react';
import {matchesQuery} from '../../utils/search';

const MIN_SEARCHABLE_ITEM_COUNT = 8;

export interface Search<Item> {
  isAvailable: boolean;
  query: string;
  setQuery: (query: string) => void;
  matches: Item[];
}

export function useSearch<Item>(
  items: Item[],
  getTexts: (item: Item) => (string | null | undefined)[],
): Search<Item> {
  const [query, setQuery] = useState('');
  return {
    isAvailable: items.length >= MIN_SEARCHABLE_ITEM_COUNT || query !== '',
    query,
    setQuery,
    matches: query
      ? items.filter(item => matchesQuery(getTexts(item).join(' '), query))
      : items,
  };
}

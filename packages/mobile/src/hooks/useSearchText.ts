import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

/** `searchText` is what a `SearchField` shows; `query` is its trimmed, debounced value. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return { searchText, setSearchText, query: searchText === '' ? '' : debouncedText };
}

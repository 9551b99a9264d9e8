import { useMemo, useState } from 'react';
import {
  collectionOf,
  filterDiscs,
  NO_FILTERS,
  retiredOf,
  searchDiscs,
} from '../domain/discLists';
import { useSetting } from './useData';
import { useListedDiscs } from './useListedDiscs';

/** The Collection's view, search, filters and sort, and the discs that they leave `shown`. */
export function useCollection() {
  const [isRetiredView, setRetiredView] = useState(false);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const sort = useSetting('collectionSort');
  const discs = useListedDiscs();

  const all = useMemo(
    () => (isRetiredView ? retiredOf(discs) : collectionOf(discs, sort)),
    [discs, isRetiredView, sort],
  );
  const shown = useMemo(
    () => searchDiscs(isRetiredView ? all : filterDiscs(all, filters), query),
    [all, filters, isRetiredView, query],
  );

  function clear() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return {
    all,
    shown,
    isRetiredView,
    setRetiredView,
    query,
    setQuery,
    filters,
    setFilters,
    sort,
    clear,
  };
}

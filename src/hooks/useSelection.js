import { useCallback, useState } from 'react';

/** A choice of several discs. `ids` is a Set while `isActive`. */
export function useSelection(initial) {
  const [ids, setIds] = useState(initial);

  const toggle = useCallback(({ id }) => {
    setIds(current => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  return {
    ids,
    isActive: ids !== undefined,
    toggle,
    /** Starts or replaces the selection. */
    select: (discs = []) => setIds(new Set(discs.map(disc => disc.id))),
    end: useCallback(() => setIds(undefined), []),
    among: discs => (ids ? discs.filter(disc => ids.has(disc.id)) : []),
  };
}

import { useEffect } from 'react';
import { collectionOf, searchDiscs } from '../domain/discLists';
import { currentData } from '../hooks/useData';
import { formatDay } from '../i18n';
import { MODALS, PUSHED, TABS } from './routes';

const AFTER_LAUNCH_MS = 300;

const LOADERS = [
  () => require('../design-system/sheet/SheetFrame'),
  ...Object.values(PUSHED),
  ...Object.values(TABS).map(tab => tab.load),
  ...Object.values(MODALS),
  () => require('../components/chart/DiscChart'),
  // Each of these builds an index or a formatter at its first use.
  () => formatDay('2000-01-01'),
  () => collectionOf(currentData().discs, 'name'),
  () => searchDiscs(currentData().discs, 'a'),
  () =>
    require('../domain/catalogue').suggestMolds('a', currentData().discs, 1),
];

/** Once the Bag is up, loads the other screens one at a time, so that a first tap is quick too. */
export function useWarmUp() {
  useEffect(() => {
    let timer;
    function loadFrom(at) {
      LOADERS[at]();
      if (at + 1 < LOADERS.length) timer = setTimeout(loadFrom, 30, at + 1);
    }
    timer = setTimeout(loadFrom, AFTER_LAUNCH_MS, 0);
    return () => clearTimeout(timer);
  }, []);
}

import { useEffect, useState } from 'react';
import { prepareSheet } from '../design-system/sheet/sheets';
import { searchDiscs } from '../domain/discLists';
import { currentData } from '../hooks/useData';
import { formatDay } from '../i18n';
import { MODALS, PUSHED, TABS } from './routes';

const AFTER_LAUNCH_MS = 300;
const BETWEEN_MS = 30;

const LOADERS = [
  ...Object.values(PUSHED),
  ...Object.values(MODALS),
  prepareSheet,
  () => require('../components/chart/DiscChart'),
  // Each of these builds an index or a formatter at its first use.
  () => formatDay('2000-01-01'),
  () => searchDiscs(currentData().discs, 'a'),
  () =>
    require('../domain/catalogue').suggestMolds('a', currentData().discs, 1),
];

/**
 * Once the Bag is up, prepares the rest one step at a time, so that a first tap is
 * quick too. Gives the tabs that should by now be drawn, out of sight.
 */
export function useWarmUp() {
  const [tabs, setTabs] = useState([]);
  useEffect(() => {
    const steps = [
      ...LOADERS,
      ...Object.keys(TABS)
        .slice(1)
        .map(name => () => setTabs(drawn => [...drawn, name])),
    ];
    let timer;
    function next() {
      steps.shift()();
      if (steps.length) timer = setTimeout(next, BETWEEN_MS);
    }
    timer = setTimeout(next, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return tabs;
}

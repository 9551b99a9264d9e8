import { useEffect } from 'react';

const AFTER_LAUNCH_MS = 500;

/** Runs the watch sync, which is loaded only once the Bag is up. */
export function useWatchSync() {
  useEffect(() => {
    let stop;
    const timer = setTimeout(() => {
      const { watch } = require('../services/watch');
      stop = require('../store/watchSync').startWatchSync(watch);
    }, AFTER_LAUNCH_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, []);
}

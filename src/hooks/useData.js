import { createContext, useContext, useSyncExternalStore } from 'react';
import { settingOf } from '../domain/data';
import { useStore } from '../store/store';

/** How components hear of changes. Each screen has its own, since a covered one can wait. */
export const SubscribeContext = createContext(useStore.subscribe);

/** For event handlers, which need the data without following it. */
export const currentData = () => useStore.getState().data;

/** A part of the data. `select` must give a stored value, a primitive or a memoized one. */
export const useData = select =>
  useSyncExternalStore(useContext(SubscribeContext), () =>
    select(currentData()),
  );

export const useSetting = name => useData(data => settingOf(data, name));

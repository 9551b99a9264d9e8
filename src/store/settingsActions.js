import * as data from '../domain/data';
import { commit } from './store';

export const changeSettings = changes => commit(data.changeSettings, changes);

export const replaceAllData = (next, message) =>
  commit(() => next, null, { replaces: true, message });

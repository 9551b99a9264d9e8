import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { dateOfDay } from '../domain/dates';
import { formatNumber } from '../domain/numbers';
import bags from './en/bags.json';
import chart from './en/chart.json';
import common from './en/common.json';
import courses from './en/courses.json';
import dice from './en/dice.json';
import discs from './en/discs.json';
import problems from './en/problems.json';
import settings from './en/settings.json';
import spreadsheet from './en/spreadsheet.json';
import watch from './en/watch.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  defaultNS: 'common',
  resources: {
    en: {
      bags,
      chart,
      common,
      courses,
      dice,
      discs,
      problems,
      settings,
      spreadsheet,
      watch,
    },
  },
  interpolation: { escapeValue: false },
});

// 3000 as "3,000" and -1 as "−1", without the cost of starting Intl at launch.
i18next.services.formatter.add('figure', number =>
  formatNumber(number).replace(/\B(?=(\d{3})+$)/g, ','),
);

const MOST_REMEMBERED = 4000;
const remembered = new Map();

/** Gives a `t` for `namespace`. It remembers its answers, since each row asks for the same few. */
export const wordsOf = namespace => (key, values) => {
  const question = `${namespace} ${key} ${JSON.stringify(values)}`;
  if (!remembered.has(question)) {
    if (remembered.size === MOST_REMEMBERED) remembered.clear();
    remembered.set(question, i18next.t(key, { ns: namespace, ...values }));
  }
  return remembered.get(question);
};

export const t = wordsOf('common');

/** A Problem in the player's words, with the problem that caused it, if any. */
export function describeProblem({ code, details }) {
  const { cause, field, collection } = details;
  return i18next.t(code, {
    ns: 'problems',
    replace: {
      ...details,
      cause: cause && describeProblem(cause),
      field: field && t(`problems:fields.${field}`, { defaultValue: field }),
      record: collection && t(`problems:records.${collection}`),
    },
  });
}

let dayFormat;
let timeFormat;

/** A YYYY-MM-DD day, as the phone's region writes it. */
export function formatDay(day) {
  dayFormat ??= new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
  return day ? dayFormat.format(dateOfDay(day)) : t('dateUnknown');
}

/** An ISO date and time, as the phone's region writes it. */
export function formatTime(time) {
  timeFormat ??= new Intl.DateTimeFormat(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return timeFormat.format(new Date(time));
}

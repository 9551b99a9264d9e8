const pad = number => String(number).padStart(2, '0');

/** The player's own calendar day as YYYY-MM-DD; going through UTC would shift it. */
export const localDay = date =>
  `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;

/** Local noon of a YYYY-MM-DD day, which no clock change moves to another day. */
export function dateOfDay(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const isDay = text =>
  /^\d{4}-\d\d-\d\d$/.test(text) && localDay(dateOfDay(text)) === text;

const DATE_TIME =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

export const isDateTime = text =>
  DATE_TIME.test(text) && !Number.isNaN(Date.parse(text));

/** Oldest first. Imported times may carry offsets, so their text does not sort. */
export const byCreation = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt);

export function addDays(day, days) {
  const date = dateOfDay(day);
  date.setDate(date.getDate() + days);
  return localDay(date);
}

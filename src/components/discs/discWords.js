import { colorOf } from '../../domain/color';
import { stabilityOf } from '../../domain/flight';
import { formatNumber } from '../../domain/numbers';
import { FLIGHT_FIELDS } from '../../domain/vocabulary';
import { formatDay, t } from '../../i18n';

export const joinDetails = parts => parts.filter(Boolean).join(' · ');

export const numberedName = (disc, twinNumber) =>
  twinNumber ? `${disc.name} #${twinNumber}` : disc.name;

export const weightOf = disc =>
  disc.weightG && t('discs:grams', { grams: disc.weightG });

export const flightFigures = disc =>
  FLIGHT_FIELDS.map(field => formatNumber(disc[field]));

export function spokenFlight(disc) {
  const [speed, glide, turn, fade] = flightFigures(disc);
  return t('discs:spokenFlight', { speed, glide, turn, fade });
}

/** Its bag or the shelf; for a retired disc, the day it left. */
export function placeOf(disc, bagName) {
  if (disc.status === 'retired') return formatDay(disc.retiredAt);
  return bagName ?? t('discs:shelf');
}

/** What tells a disc from its neighbors. With a `place` to show, the maker gives way. */
export function rowDetails(disc, place) {
  const isNamedForMold =
    !disc.mold || disc.name.toLowerCase() === disc.mold.toLowerCase();
  const origin = isNamedForMold ? !place && disc.manufacturer : disc.mold;
  return joinDetails([
    origin,
    colorOf(disc.color).word,
    disc.plastic,
    weightOf(disc),
    place,
  ]);
}

/** A whole row as one sentence, for screen readers. */
export function rowSentence(disc, { name, details }) {
  const { word, name: color } = colorOf(disc.color);
  return [
    name,
    !word && color,
    details.replaceAll(' · ', ', '),
    spokenFlight(disc),
    t(`discs:stability.${stabilityOf(disc)}`).toLowerCase(),
    t('discs:spokenWear', { wear: disc.wear }),
  ]
    .filter(Boolean)
    .join(', ');
}

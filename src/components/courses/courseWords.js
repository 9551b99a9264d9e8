import { distanceIn } from '../../domain/distance';
import { t } from '../../i18n';
import { joinDetails } from '../discs/discWords';

export const windWord = wind => t(`courses:wind.${wind}.word`);

export const planTitle = (hole, wind) =>
  t('courses:plan.title', { number: hole.number, wind: windWord(wind) });

const countWords = ({ holes, plans }) => ({
  holes: t('courses:holes', { count: holes }),
  plans: t('courses:plans', { count: plans }),
});

export const courseDetails = counts =>
  joinDetails(Object.values(countWords(counts)));

export const lossSentence = counts => t('courses:loss', countWords(counts));

export function holeDetails(hole, units) {
  const distance = distanceIn(hole, units);
  return joinDetails([
    hole.par && t('courses:hole.par', { par: hole.par }),
    distance && t('courses:hole.distance', { distance, units }),
  ]);
}

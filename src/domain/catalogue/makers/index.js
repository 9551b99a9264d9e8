import { AMERICAN_MAKERS } from './american';
import { DISCRAFT_MADE } from './discraft';
import { INNOVA_MADE } from './innova';
import { MVP_MADE } from './mvp';
import { OVERSEAS_MAKERS } from './overseas';
import { TRILOGY } from './trilogy';

/**
 * Every list is separated by commas. A mold is "Name speed/glide/turn/fade" as
 * its maker publishes it, and a star after the name marks a popular one.
 * Players often write one brand of a `family` for another.
 */
export const MAKER_LISTS = [
  ...INNOVA_MADE,
  ...DISCRAFT_MADE,
  ...MVP_MADE,
  ...TRILOGY,
  ...OVERSEAS_MAKERS,
  ...AMERICAN_MAKERS,
];

import { bandOf, bandsFor, speedAxis } from './axes';
import { heapChart } from './heaps';
import { collide, dotBox, placeLabels } from './labels';
import { stacksOf } from './stacks';

/** More discs than this are counted in heaps, not named. */
export const MOST_NAMED = 40;
// Points for each step of speed, in ems of a label. The chart grows until every name fits.
const STEPS = [2.5, 3.4, 4.2];
const INSET = 5;

/** The speeds at which each type is usually found. */
const USUAL_SPEEDS = {
  putter: [0.5, 3.5],
  midrange: [3.5, 6.5],
  fairway: [6.5, 10],
  distance: [10, 14.3],
};

/** The tallest part of a gap's usual place that nothing else takes. */
function gapBox({ type, stability }, { bands, yOf, height }, taken) {
  const band = bandOf(bands, stability);
  const [bottom, top] = USUAL_SPEEDS[type].map(yOf);
  const area = {
    left: band.left + INSET,
    width: band.width - 2 * INSET,
    top: Math.max(0, top),
    height: Math.min(height, bottom) - Math.max(0, top),
  };
  const walls = taken
    .filter(box => collide(box, area))
    .sort((a, b) => a.top - b.top)
    .concat({ top: area.top + area.height, height: 0 });
  let [best, from] = [{ ...area, height: 0 }, area.top];
  for (const wall of walls) {
    const room = wall.top - from - 2 * INSET;
    if (room > best.height) best = { ...area, top: from + INSET, height: room };
    from = Math.max(from, wall.top + wall.height);
  }
  return best;
}

function namedChart(discs, step, { width, fontSize, textsOf }) {
  const plot = {
    width,
    bands: bandsFor(discs, width),
    ...speedAxis(discs, step),
  };
  const stacks = stacksOf(discs, plot);
  const labels = placeLabels(stacks, { ...plot, fontSize, textsOf });
  return {
    ...plot,
    stacks: stacks.map((stack, at) => ({ ...stack, label: labels[at] })),
  };
}

const unnamed = chart => chart.stacks.filter(stack => !stack.label).length;

/**
 * Where everything goes in a plot `width` points wide: its `bands`, `ticks`,
 * `gapBoxes`, and `stacks` of `{ x, y, discs, target, label }` in reading order.
 */
export function layOutChart(discs, { gaps, ...options }) {
  if (discs.length > MOST_NAMED) return heapChart(discs, options);
  let chart;
  for (const step of STEPS) {
    const taller = namedChart(discs, step * options.fontSize, options);
    if (!chart || unnamed(taller) < unnamed(chart)) chart = taller;
    if (!unnamed(chart)) break;
  }
  const taken = chart.stacks.flatMap(stack =>
    stack.label ? [dotBox(stack), stack.label.box] : [dotBox(stack)],
  );
  return {
    ...chart,
    gapBoxes: gaps
      .map(gap => ({ key: gap.key, box: gapBox(gap, chart, taken) }))
      .filter(({ box }) => box.height >= 2 * options.fontSize),
  };
}

import { clamp, SPACING } from './axes';

// Inter SemiBold's advances in ems, rounded up. A label is clipped to its box, so
// a low guess shortens a name and never makes two collide.
const ADVANCES = [
  [/[ iIjl.,:;!|']/, 0.29],
  [/[frt1()-]/, 0.43],
  [/[mwMW@%]/, 1],
  [/[a-zß-ÿ]/, 0.61],
  [/[A-ZÀ-Þ]/, 0.73],
  [/[ -ӿ]/, 0.68],
];
const WIDEST = 1.25;
// In ems: a whole name first, then ever shorter beginnings of it.
const LIMITS = [10, 6, 4];
const CLEARANCE = 6;
const REACH = SPACING / 2;

const emsOf = text =>
  [...text].reduce(
    (sum, letter) =>
      sum + (ADVANCES.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST),
    0.2,
  );

/** Whether two boxes overlap, or come within `clearance` side by side. */
export const collide = (a, b, clearance = 0) =>
  a.left < b.left + b.width + clearance - 1e-6 &&
  b.left < a.left + a.width + clearance - 1e-6 &&
  a.top < b.top + b.height - 1e-6 &&
  b.top < a.top + a.height - 1e-6;

export const dotBox = ({ x, y }) => ({
  left: x - REACH,
  top: y - REACH,
  width: SPACING,
  height: SPACING,
});

/** Where a label may go, best first: under its dot, over it, beside it, then off center. */
function placesAround({ x, y }, width, height, plot) {
  const [under, over, level] = [y + REACH, y - REACH - height, y - height / 2];
  const centered = clamp(x - width / 2, 0, plot.width - width);
  return [
    [centered, under],
    [centered, over],
    [x + REACH + 2, level],
    [x - REACH - 2 - width, level],
    [x - REACH, under],
    [x + REACH - width, under],
    [x - REACH, over],
    [x + REACH - width, over],
  ]
    .map(([left, top]) => ({ left, top, width, height }))
    .filter(
      ({ left, top }) =>
        left >= 0 &&
        top >= 0 &&
        left + width <= plot.width + 1e-6 &&
        top + height <= plot.height,
    );
}

/**
 * A `{ text, box }` for each stack, clear of every dot and other label, or
 * undefined where there is no room. `textsOf(discs)` offers wordings, best first.
 */
export function placeLabels(stacks, { textsOf, fontSize, ...plot }) {
  const dots = stacks.map(dotBox);
  const height = Math.ceil(fontSize * 1.25);
  const options = stacks.map(stack => {
    const texts = textsOf(stack.discs).map(text => [text, emsOf(text)]);
    const [last, lastEms] = texts.at(-1);
    return [
      ...texts.filter(([, ems]) => ems <= LIMITS[0]),
      ...LIMITS.filter(ems => ems < lastEms).map(ems => [last, ems]),
    ]
      .flatMap(([text, ems]) =>
        placesAround(stack, Math.ceil(ems * fontSize), height, plot).map(
          box => ({ text, box }),
        ),
      )
      .filter(({ box }) => !dots.some(dot => collide(box, dot)));
  });

  const labels = stacks.map(() => undefined);
  const inTheWay = ({ box }, at) =>
    labels.flatMap((label, other) =>
      other !== at && label && collide(box, label.box, CLEARANCE) ? other : [],
    );
  const freeOption = at =>
    options[at].find(option => !inTheWay(option, at).length);

  /** Takes the place of one neighbor, if that one can go elsewhere. */
  function displace(at, option) {
    const [other, ...more] = inTheWay(option, at);
    if (more.length) return false;
    labels[at] = option;
    const moved = freeOption(other);
    if (moved) labels[other] = moved;
    else labels[at] = undefined;
    return Boolean(moved);
  }

  // The most hemmed in choose first.
  [...stacks.keys()]
    .sort(
      (a, b) => Math.min(options[a].length, 5) - Math.min(options[b].length, 5),
    )
    .forEach(at => {
      labels[at] = freeOption(at);
      if (!labels[at]) options[at].some(option => displace(at, option));
    });
  return labels;
}

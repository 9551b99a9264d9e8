import { contextOn, discNamed } from './samples';

export const bagNamed = (data, name) =>
  data.bags.find(bag => bag.name === name);

export const idsOf = (data, ...names) =>
  names.map(name => discNamed(data, name).id);

/** `data` after each of `steps`, given as `[change, args, day]`. */
export const afterSteps = (data, ...steps) =>
  steps.reduce(
    (next, [change, args, day]) => change(next, args, contextOn(day)),
    data,
  );

// Steers 100,000 seeded throws, or as many as the argument says, and fails if any has a fault.
import { faultsOf, measure, throwsOf } from '../__tests__/support/throws';

const count = Number(process.argv[2] ?? 100000);
if (!Number.isInteger(count) || count < 1) {
  throw new Error('The number of throws must be a whole number above 0.');
}

const figures = {
  seconds: [],
  tiltDegrees: [],
  overlap: [],
  energy: [],
  tries: [],
};
let turned = 0;
let faulty = 0;

for (const thrown of throwsOf(count, 0.2025)) {
  const measured = { ...measure(thrown), tries: thrown.tries };
  Object.keys(figures).forEach(name => figures[name].push(measured[name]));
  if (thrown.turned) turned += 1;
  const faults = faultsOf(thrown, measured);
  if (faults.length) {
    faulty += 1;
    console.error(
      `Throw ${figures.tries.length}: ${faults.join(', ')}`,
      measured,
    );
  }
}

for (const [name, values] of Object.entries(figures)) {
  values.sort((a, b) => a - b);
  const [least, median, most] = [0, 0.5, 1].map(share =>
    Number(values[Math.floor(share * (count - 1))].toFixed(3)),
  );
  console.log(`${name}: least ${least}, median ${median}, most ${most}`);
}
console.log(
  `${count} throws, ${turned} turned in flight, ${faulty} with a fault.`,
);
if (faulty) process.exitCode = 1;

// Checks the native projects as far as that can be done with no platform SDK.
// Run it from the project's root; name some checks to run only those.

const CHECKS = ['syntax', 'markup', 'xcode', 'links', 'privacy', 'contract'];

const asked = process.argv.slice(2);
const unknown = asked.find(name => !CHECKS.includes(name));
if (unknown) {
  console.error(`No check "${unknown}". There are: ${CHECKS.join(', ')}.`);
  process.exit(2);
}

for (const name of asked.length ? asked : CHECKS) {
  const { findFaults } = await import(`./check-native/${name}.mjs`);
  let faults;
  try {
    faults = [...findFaults()];
  } catch (error) {
    faults = [error.message];
  }
  console.log(`${faults.length ? 'FAIL' : 'ok  '} ${name}`);
  faults.forEach(fault => console.log(`       ${fault}`));
  if (faults.length) process.exitCode = 1;
}

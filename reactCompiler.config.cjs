const { readFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE = path.join(__dirname, 'src');
// The compiler moves functions about, and a worklet must stay where it is written.
const WORKLETS = /'worklet'|use(Animated|Derived|Shared)/;

/** The Babel plugin that memoizes components and hooks, for Metro, Jest and Vite alike. */
module.exports = [
  'babel-plugin-react-compiler',
  {
    sources: file =>
      file.startsWith(SOURCE) && !WORKLETS.test(readFileSync(file, 'utf8')),
  },
];

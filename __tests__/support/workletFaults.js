// On a phone a worklet that calls a plain function crashes; Jest and the browser forgive it.
// This reads what the worklets plugin made of a file, so it also sees callbacks that have no directive.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, transformSync, traverse } from '@babel/core';

const HAND_OVERS = ['scheduleOnRN', 'runOnJS'];
/** The libraries' own functions that may run on the UI thread. */
const LIBRARY_WORKLETS = [
  ...HAND_OVERS,
  ...['withTiming', 'withSpring', 'withDelay', 'withSequence', 'withRepeat'],
  ...['cancelAnimation', 'clamp', 'interpolate', 'interpolateColor', 'Easing'],
];
const SHARED_VALUE_METHODS = ['get', 'set', 'modify'];

const isDataMethod = name =>
  SHARED_VALUE_METHODS.includes(name) || name in [] || name in String.prototype;

function programOf(file, source = readFileSync(file, 'utf8')) {
  const options = {
    filename: file,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  };
  const { code } = transformSync(source, {
    ...options,
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
  let program;
  traverse(parseSync(code, options), {
    Program(found) {
      program = found;
    },
  });
  return program;
}

const programs = new Map();
function imported(from, specifier) {
  const base = path.resolve(path.dirname(from), specifier);
  const file = [`${base}.js`, `${base}/index.js`].find(existsSync);
  if (file && !programs.has(file)) programs.set(file, programOf(file));
  return { file, program: programs.get(file) };
}

/** The plugin turns a worklet into `(function nameFactory([captured]) {…})([captured])`. */
const isWorklet = node =>
  node?.type === 'CallExpression' &&
  node.callee.type === 'FunctionExpression' &&
  /Factory$/.test(node.callee.id?.name);

/** 'worklet', 'function', or 'unknown' for data, props and whatever a hook gave. */
function kindOf(binding, file) {
  if (!binding) return 'unknown';
  const { node, parent } = binding.path;
  // A nested worklet captures what the worklet around it captured.
  const around = binding.scope.path.parentPath;
  if (binding.kind === 'param' && isWorklet(around.node)) {
    return kindOf(around.scope.getBinding(binding.identifier.name), file);
  }
  if (binding.kind === 'module') {
    const name = node.imported?.name;
    const from = parent.source.value;
    if (from.startsWith('.')) {
      const other = imported(file, from);
      return kindOf(other.program?.scope.getBinding(name), other.file);
    }
    const trusted =
      /^react-native-(reanimated|worklets)$/.test(from) &&
      LIBRARY_WORKLETS.includes(name);
    return trusted ? 'worklet' : 'unknown';
  }
  const made = node.type === 'VariableDeclarator' ? node.init : node;
  const value = made?.callee?.name === 'useCallback' ? made.arguments[0] : made;
  if (isWorklet(value)) return 'worklet';
  return /Function/.test(value?.type) ? 'function' : 'unknown';
}

function faultOfUse({ node, parent, parentPath }, kind) {
  if (kind === 'worklet') return null;
  if (parent.callee === node)
    return `calls ${node.name}, which is not a worklet`;
  if (parent.object === node && parentPath.parent.callee === parent) {
    const method = parent.property.name;
    return isDataMethod(method)
      ? null
      : `calls ${node.name}.${method}, which is not a worklet`;
  }
  // An array here is the list that a nested worklet captures, which is checked in its turn.
  const passedOn =
    HAND_OVERS.includes(parent.callee?.name) ||
    isWorklet(parentPath.parent) ||
    parentPath.parent.left?.property?.name === '__closure';
  return kind === 'function' && !passedOn
    ? `uses ${node.name}, which is not a worklet`
    : null;
}

/** A gesture can ask for its callbacks to stay on the JS thread. */
const staysOnJS = ({ parentPath }) =>
  parentPath.parent.properties?.some(
    ({ key, value }) =>
      ['runOnJS', 'disableReanimated'].includes(key?.name) &&
      value.value === true,
  );

/** How many worklets a file has, and what would go wrong with them on a phone. */
export function inspectWorklets(file, source) {
  const faults = new Set();
  let count = 0;
  programOf(file, source).traverse({
    CallExpression(worklet) {
      if (!isWorklet(worklet.node) || staysOnJS(worklet)) return;
      count += 1;
      const factory = worklet.get('callee');
      for (const { name } of factory.node.params[0].elements) {
        const binding = worklet.scope.getBinding(name);
        const late =
          binding?.scope === worklet.scope &&
          binding.path.node.start > worklet.node.start;
        if (late) faults.add(`captures ${name} before it is defined`);
        const kind = kindOf(binding, file);
        for (const use of factory.scope.getBinding(name).referencePaths) {
          const fault = faultOfUse(use, kind);
          if (fault) faults.add(fault);
        }
      }
    },
  });
  return { count, faults: [...faults] };
}

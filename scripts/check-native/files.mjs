import { readdirSync, readFileSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

const GENERATED = /^(build|Pods|DerivedData|xcuserdata|\..*)$|\.xcworkspace$/;

export const read = path => readFileSync(path, 'utf8');

export const filesUnder = folder =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !GENERATED.test(name))
    .flatMap(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesUnder(path) : path;
    });

export const nativeFiles = pattern =>
  ['android', 'ios'].flatMap(filesUnder).filter(path => pattern.test(path));

export const readXml = path =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    read(path),
    'text/xml',
  );

export const readPlist = path => plist.parse(read(path));

/** What the first group of `pattern` captures, at each match. */
export const captures = (text, pattern) =>
  [...text.matchAll(new RegExp(pattern, 'g'))].map(match => match[1]);

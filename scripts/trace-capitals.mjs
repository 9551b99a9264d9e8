// Writes the outlines of Inter's capitals, which the die projects onto its faces.
import { readFileSync, writeFileSync } from 'node:fs';
import opentype from 'opentype.js';
import { format, resolveConfig } from 'prettier';

const FONT = 'src/assets/fonts/Inter-Bold.ttf';
const OUTPUT = 'src/domain/dice/capitals.js';
const HEIGHT = 100;

const font = opentype.parse(new Uint8Array(readFileSync(FONT)).buffer);
const scale = HEIGHT / font.tables.os2.sCapHeight;

function pathOf(glyph) {
  let pen = '';
  const segments = glyph.path.commands.map(({ type, x1, y1, x, y }) => {
    const numbers = [x1, y1, x, y]
      .filter(value => value !== undefined)
      .map(value => Math.round(value * scale));
    const from = pen;
    pen = numbers.slice(-2).join(' ');
    const idle = type === 'Z' || (type !== 'M' && pen === from);
    return idle ? '' : type + numbers.join(' ');
  });
  return segments.join('');
}

const capitals = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(letter => {
  const glyph = font.charToGlyph(letter);
  return [letter, [Math.round(glyph.advanceWidth * scale), pathOf(glyph)]];
});

const source = `// Written by scripts/trace-capitals.mjs from Inter Bold (SIL Open Font License).

export const CAPITAL_HEIGHT = ${HEIGHT};

/** Each letter's width and its outline, with y upwards. */
export const CAPITALS = ${JSON.stringify(Object.fromEntries(capitals))};
`;
const options = { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT };
writeFileSync(OUTPUT, await format(source, options));

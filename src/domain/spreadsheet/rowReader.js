import { meansNothing, plainText } from './words';

const LONGEST_VALUE = 100;

/** A cell that should hold a number or a known word; "n/a" is empty. */
export const valueOfCell = cell =>
  meansNothing(cell) ? '' : plainText(cell.slice(0, LONGEST_VALUE));

/**
 * One row's cells by field, and the record of what was done with them:
 * `remarks` for the preview and `kept` lines for the disc's notes.
 */
export function rowReader({ cells }, { columns, indexOf, cellValue }) {
  const remarks = [];
  const kept = [];
  const text = field => cells[indexOf[field]] ?? '';
  const labelled = index => {
    const { heading } = columns[index];
    return heading ? `${heading}: ${cells[index]}` : cells[index];
  };

  return {
    remarks,
    kept,
    text,
    labelled,
    value: field => cellValue(text(field)),
    say: (code, from, to) => remarks.push({ code, from, to }),
    /** Moves a cell that its field cannot hold to the notes, and says so. */
    keep(field, code) {
      const line = labelled(indexOf[field]);
      kept.push(line);
      remarks.push({ code, from: line });
    },
  };
}

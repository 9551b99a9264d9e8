// Excel and Sheets run a cell that starts with one of these signs, unless an
// apostrophe comes first. Text that already starts with apostrophes and a sign
// gets one more, so that taking one off always gives the text back.
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

export const unescapeFormula = cell =>
  cell[0] === "'" && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;

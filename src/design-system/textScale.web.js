// The browser's font size setting stands in for the phone's text size.
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const fontSize = points => points * scale;

export const useTextScale = () => scale;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { tile: 6, control: 12, card: 16, round: 999 };

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;
/** On a tablet, content keeps to a column this wide. */
export const COLUMN = 640;

// One family for each weight: Android ignores fontWeight on a bundled font file.
const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** `[family, size, line height]` */
export const typeScale = {
  title: [fonts.bold, 26, 32],
  figure: [fonts.bold, 24, 30],
  heading: [fonts.semibold, 18, 24],
  strong: [fonts.semibold, 16, 21],
  body: [fonts.regular, 16, 22],
  control: [fonts.semibold, 14, 19],
  label: [fonts.semibold, 13, 18],
  caption: [fonts.regular, 13, 18],
  chip: [fonts.semibold, 12, 16],
};

/** A swipe goes this far `across` before it has strayed that far `down` or up. */
export const SWIPE = { across: 20, down: 10 };

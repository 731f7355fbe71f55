const SPACE_AFTER_NUMBER = /(\d\.?) (?=[^\s–])/g;
const SPACE_BEFORE_LAST_CHARACTER = / (?=\S$)/;
const NO_BREAK_SPACE = '\u00a0';

/**
 * Joins the truthy `parts` with a middle dot: `Mert Kaya · Stüdyo`.
 * A line never breaks after a number, as in `17 Şub` or `4 öğrenci`, before a dot, or inside `Piyano 1`.
 */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts
    .filter(Boolean)
    .join(`${NO_BREAK_SPACE}· `)
    .replace(SPACE_AFTER_NUMBER, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_BEFORE_LAST_CHARACTER, NO_BREAK_SPACE);

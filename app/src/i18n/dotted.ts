/** The parts that are there, on one line: `Mert Kaya · Stüdyo`. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

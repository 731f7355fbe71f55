/** `125050` → `1.250,50`. Written without Intl, whose output differs from phone to phone. */
export function formatLira(kurus: number): string {
  const digits = String(Math.abs(kurus)).padStart(3, '0');
  const lira = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${kurus < 0 ? '-' : ''}${lira},${digits.slice(-2)}`;
}

/** `125050` → `₺1.250,50`, in both languages. */
export function formatMoney(kurus: number): string {
  return `${kurus < 0 ? '-' : ''}₺${formatLira(Math.abs(kurus))}`;
}

export function sumKurus<Item>(items: readonly Item[], kurusOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + kurusOf(item), 0);
}

export type TypedAmount = { kurus: number } | { problem: 'invalid_amount' | 'ambiguous_amount' };

/** One and a half lira to a Turkish reader, fifteen hundred to an English one. */
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;

/** Each captures the lira and the kuruş: ungrouped, Turkish grouping, English grouping. */
const NOTATIONS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

/** Reads an amount as people type it, digit by digit, so that no float can round it. */
export function readTypedAmount(typed: string): TypedAmount {
  const text = typed.replace(/\s/g, '').replace(/^(₺|TL)|(₺|TL)$/gi, '');
  if (AMBIGUOUS.test(text)) return { problem: 'ambiguous_amount' };
  for (const notation of NOTATIONS) {
    const [, lira, kurus = ''] = notation.exec(text) ?? [];
    if (lira) return { kurus: Number(lira.replace(/\D/g, '') + kurus.padEnd(2, '0')) };
  }
  return { problem: 'invalid_amount' };
}

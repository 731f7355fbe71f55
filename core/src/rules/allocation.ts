/** Money that moves between a payment's part and a charge. */
export interface Move {
  partId: string;
  chargeId: string;
  kurus: number;
}

export interface Owing {
  id: string;
  remainingKurus: number;
}

export interface Holding {
  id: string;
  creditKurus: number;
}

/** Fills each item in turn until the amount runs out. Those that get nothing are left out. */
export function fillInOrder<Item>(
  amountKurus: number,
  items: readonly Item[],
  roomOf: (item: Item) => number,
): { item: Item; kurus: number }[] {
  let left = amountKurus;
  return items.flatMap((item) => {
    const kurus = Math.min(left, roomOf(item));
    left -= kurus;
    return kurus > 0 ? [{ item, kurus }] : [];
  });
}

/** Grants each wish in turn, as far as its part still has credit and its charge is still owed. */
export function grantMoves(
  wishes: readonly Move[],
  parts: readonly Holding[],
  charges: readonly Owing[],
): Move[] {
  const credit = new Map(parts.map((part) => [part.id, part.creditKurus]));
  const owed = new Map(charges.map((charge) => [charge.id, charge.remainingKurus]));
  return wishes.flatMap(({ partId, chargeId, kurus: wished }) => {
    const [held, remaining] = [credit.get(partId) ?? 0, owed.get(chargeId) ?? 0];
    const kurus = Math.min(wished, held, remaining);
    credit.set(partId, held - kurus);
    owed.set(chargeId, remaining - kurus);
    return kurus > 0 ? [{ partId, chargeId, kurus }] : [];
  });
}

/** Pays the charges in their order from the parts in theirs. */
export function allocate(parts: readonly Holding[], charges: readonly Owing[]): Move[] {
  const wishes = charges.flatMap((charge) =>
    parts.map((part) => ({ partId: part.id, chargeId: charge.id, kurus: Infinity })),
  );
  return grantMoves(wishes, parts, charges);
}

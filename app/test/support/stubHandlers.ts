import { contract } from '@kursiva/core/contract';
import { z } from 'zod';
import type { Handlers } from './api';

export const STUB_ID = '00000000-0000-4000-8000-000000000000';
export const STUB_DATE = '2027-01-04';

/**
 * `full` sets every field and has two items per array. `minimal` has one item per array, with null,
 * zero or false wherever the schema allows it. `empty` is `minimal` with empty arrays.
 */
export type StubVariant = 'full' | 'minimal' | 'empty';

const ARRAY_LENGTHS = { full: 2, minimal: 1, empty: 0 };

/** One candidate per string format. Each varies with `index`, so that React keys are unique. */
const createStringCandidates = (index: number) => [
  `İpek Işık ${index}`,
  STUB_ID.replace(/0$/, String(index)),
  `2027-01-0${4 + index}`,
  `2027-0${1 + index}`,
  `1${index}:00`,
  `${STUB_DATE}T1${index}:00`,
  `${STUB_DATE}T1${index}:00:00+03:00`,
];

/** `index` is the value's position in the nearest enclosing array. */
function generateValue(schema, variant: StubVariant, index: number): unknown {
  const { def } = schema;
  const isFull = variant === 'full';
  const generateChild = (child) => generateValue(child, variant, index);
  const selectOption = (options: unknown[]) => options.at(isFull ? index % options.length : -1);
  const findValidValue = (candidates: unknown[]) =>
    candidates.find((candidate) => z.safeParse(schema, candidate).success);

  switch (def.type) {
    case 'object':
      return Object.fromEntries(
        // A non-null cursor would make the app request further pages forever.
        Object.entries(def.shape).map(([key, child]) => [
          key,
          key === 'nextCursor' ? null : generateChild(child),
        ]),
      );
    case 'array':
      return Array.from({ length: ARRAY_LENGTHS[variant] }, (_, itemIndex) =>
        generateValue(def.element, variant, itemIndex),
      );
    case 'tuple':
      return def.items.map(generateChild);
    case 'nullable':
      return isFull ? generateChild(def.innerType) : null;
    case 'optional':
      return isFull ? generateChild(def.innerType) : undefined;
    case 'default':
      return generateChild(def.innerType);
    case 'union':
      return generateChild(selectOption(def.options));
    case 'enum':
      return selectOption(Object.values(def.entries));
    case 'literal':
      return selectOption(def.values);
    case 'boolean':
      return isFull;
    case 'number':
      return findValidValue(isFull ? [60, 2] : [0, 1, 60]);
    case 'string':
      return findValidValue(createStringCandidates(index));
    default:
      throw new Error(`Unsupported schema type: ${def.type}`);
  }
}

/** Creates a `serve` handler for every endpoint, with a response generated from its schema. */
export function createStubHandlers(variant: StubVariant): Handlers {
  return Object.fromEntries(
    Object.entries(contract).map(([name, { answer: schema }]) => {
      if (schema === 'file') return [name, () => new Response('%PDF')];
      const body = z.parse(schema, generateValue(schema, variant, 0));
      return [name, () => body];
    }),
  );
}

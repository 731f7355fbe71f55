// Removes the built-ins that Node has and React Native's Hermes lacks, so that code which depends
// on one fails in Jest too.
const MISSING_IN_HERMES: [object, string[]][] = [
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
];

for (const [builtIn, propertyNames] of MISSING_IN_HERMES) {
  for (const name of propertyNames) Reflect.deleteProperty(builtIn, name);
}

import { expect, test } from 'vitest';
import { contract, refusals } from '../src/contract';
import { checkInput, refusalText } from '../src/contract/refusal';
import { formatPhone, readTypedPhone } from '../src/rules/phone';
import { searchKey } from '../src/rules/searchKey';

test.each([
  '0532 000 00 12',
  '5320000012',
  '0(532) 000-00-12',
  '905320000012',
  '+90 532 000 0012',
  '00905320000012',
])('"%s" is one phone number', (typed) => {
  expect(readTypedPhone(typed)).toBe('+905320000012');
});

test('a stored phone is shown as it is dialled', () => {
  expect(formatPhone('+905320000012')).toBe('0532 000 00 12');
  expect(formatPhone('ada@example.com')).toBe('ada@example.com');
});

test.each([' IPEK@Example.com ', 'İpek@example.com', 'ipek @example.com'])(
  '"%s" is one e-mail address',
  (identifier) => {
    expect(contract.requestCode.input.parse({ identifier }).identifier).toBe('ipek@example.com');
  },
);

test('a search key folds the two i’s and every Turkish letter', () => {
  expect(searchKey(' İpek  IŞIK ')).toBe('ipek isik');
  expect(searchKey('Çağrı Öztürk')).toBe('cagri ozturk');
});

test.each([
  ['   ', { code: 'required' }],
  [undefined, { code: 'required' }],
  ['a'.repeat(121), { code: 'too_long', limit: 120 }],
  ['A\0da', { code: 'bad_characters' }],
  ['A\ud800da', { code: 'bad_characters' }],
  [7, { code: 'invalid_value' }],
])('the name %j is refused', (name, refusal) => {
  expect(checkInput(contract.createBranch.input, { name })).toEqual({ fields: { name: refusal } });
});

test('a pasted name is tidied', () => {
  expect(contract.createBranch.input.parse({ name: ' Kadıko\u0308y \t\u200bModa\n' }).name).toBe(
    'Kadıköy Moda',
  );
});

test('a refusal’s details stay text', () => {
  expect(refusalText({ code: 'phone_known', parentName: '$& {{code}}' }, 'en')).toContain(
    '$& {{code}}',
  );
});

test('both languages of a refusal name the same details', () => {
  const detailsOf = (text) => new Set(text.match(/{{\w+}}/g));
  for (const { en, tr } of Object.values(refusals))
    expect(detailsOf(tr), en).toEqual(detailsOf(en));
});

test('no two endpoints share a method and a path', () => {
  const routes = Object.values(contract).map(
    ({ method, path }) => `${method} ${path.replace(/:\w+/g, ':')}`,
  );
  expect(new Set(routes).size).toBe(routes.length);
});

import { act, renderHook } from '@testing-library/react-native';
import { i18n } from '@/i18n';
import { en, tr } from '@/i18n/catalogues';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';

test('formats follow the language, and read wall-clock text as it is written', async () => {
  const { result } = renderHook(useFormat);
  const written = (
    { day, dateRange, weekdayShort, relativeDateTime, timeRange, count, percent } = result.current,
  ) => [
    day('2027-01-07T00:30:00+03:00'),
    dateRange('2026-12-28', '2027-01-03'),
    weekdayShort('2027-01-09'),
    relativeDateTime('2027-01-08T17:00', '2027-01-07'),
    timeRange('2027-01-07T23:30', 60),
    count(1204),
    percent(0.64),
  ];
  expect(written()).toEqual([
    'Thursday, 7 January',
    '28 Dec 2026 – 3 Jan 2027',
    'Sat',
    'Tomorrow 17:00',
    '23:30 – 00:30',
    '1,204',
    '64%',
  ]);
  await act(() => i18n.changeLanguage('tr'));
  expect(written()).toEqual([
    '7 Ocak Perşembe',
    '28 Ara 2026 – 3 Oca 2027',
    'Cmt',
    'Yarın 17:00',
    '23:30 – 00:30',
    '1.204',
    '%64',
  ]);
});

test.each([
  ['en', 'Tue 12 Jan'],
  ['tr', '12 Oca Sal'],
])('a short day in %s reads %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  const { result } = renderHook(useFormat);
  expect(result.current.shortDay('2027-01-12', '2027-01-07')).toBe(expected);
});

test('dotted text cannot break after a number or before a dot', () => {
  expect(dotted('17 Şub', false, 'Mert Kaya')).toBe('17\u00a0Şub\u00a0· Mert Kaya');
});

test.each(['<b>Ada</b>', '$t(common.save)', '$& $1', '{{code}}', '{{institution}}'])(
  'a name such as %s stays that text',
  (institution) => {
    expect(i18n.t('access.invitation.message', { institution, code: 'CODE', link: 'LINK' })).toBe(
      `${institution} invites you to Kursiva. Invite code: CODE\nLINK`,
    );
  },
);

function textsIn(catalogue: object, path = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : textsIn(value, `${path}${key}.`),
  );
}

test('no Turkish text asks for a value that its English one is not given', () => {
  const english = new Map(textsIn(en));
  const strays = textsIn(tr).filter(([key, text]) =>
    text
      .match(/{{(?!count)\w+}}/g)
      ?.some((placeholder) => !english.get(key)?.includes(placeholder)),
  );
  expect(strays).toEqual([]);
});

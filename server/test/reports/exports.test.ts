import { expect, test } from 'vitest';
import { createSchool } from '../support/school';
import { sharedServer } from '../support/sharedServer';
import { withTwoBranches } from './twoBranches';

const server = sharedServer();
const newSchool = async () => withTwoBranches(await createSchool(server));
const JANUARY = { from: '2027-01', to: '2027-01' };

/** Unlike `response.text()`, this keeps the byte order mark. */
const textOf = async (response: Response | Promise<Response>) =>
  Buffer.from(await (await response).arrayBuffer()).toString();
const fileOf = (...lines: string[]) => `\ufeff${lines.join('\r\n')}\r\n`;

function columnOf(file: string, heading: string) {
  const [headings = [], ...rows] = file
    .trim()
    .split('\r\n')
    .map((line) => line.split(';'));
  return rows.map((row) => row[headings.indexOf(heading)] ?? '');
}
const kurusIn = (file: string, heading: string) =>
  columnOf(file, heading).reduce((sum, cell) => sum + Number(cell.replace(',', '')), 0);

test('the report opens in Turkish Excel', async () => {
  const { owner, ipek, book, mark, charge, collect } = await newSchool();
  await collect([await charge(ipek, 125_050, '2026-12-31')], 5);
  await mark(await book('2027-01-01T10:00', { durationMin: 50 }), 'present');
  await mark(await book('2027-01-02T10:00'), 'present');
  await mark(await book('2027-01-03T10:00'), 'absent');

  const response = await owner.send('exportReport', { from: '2026-12', to: '2027-01' });
  expect(response.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect(response.headers.get('Content-Disposition')).toMatch(
    /^attachment; filename="?kursiva-rapor-2026-12_2027-01\.csv"?$/,
  );
  expect(await textOf(response)).toBe(
    fileOf(
      'Kurum;Moda Sanat Akademisi',
      'Şube;Beşiktaş, Kadıköy',
      'Dönem;Aralık 2026 – Ocak 2027',
      '',
      'Ay;Vadesi gelen (TL);Tahsil edilen (TL)',
      'Aralık 2026;1250,50;0,00',
      'Ocak 2027;0,00;0,05',
      'Toplam;1250,50;0,05',
      '',
      'Geldi;Gelmedi;Mazeretli;Devam oranı (%)',
      '2;1;0;66,67',
      '',
      'Öğretmen;Yapılan ders;Ders saati;Planlanan;İptal edilen',
      'Deniz Aksoy;3;2,83;0;0',
    ),
  );
});

test('each charge says why it exists, and a void one has nothing due', async () => {
  const school = await newSchool();
  const { owner, ipek, bora } = school;
  const groupId = await school.addGroup(ipek.id);
  const terms = { studentId: ipek.id, amountKurus: 85_000, firstDue: '2027-01-15' };
  await owner.call('createPlan', { ...terms, type: 'hourly', label: 'Piyano' });
  await owner.call('createPlan', { ...terms, type: 'monthly', groupId });
  await school.mark(await school.book('2027-01-04T08:00', { durationMin: 50 }), 'present');
  const boras = { studentId: bora.id, amountKurus: 100_000 };
  await owner.call('createPlan', {
    ...boras,
    type: 'fixed',
    instalments: 3,
    firstDue: '2027-01-03',
  });
  await owner.call('createPlan', {
    ...boras,
    type: 'package',
    packageSize: 8,
    firstDue: '2027-01-02',
  });
  const mistake = await school.charge(ipek, 9_900, '2027-01-20');
  await owner.call('voidCharge', { id: mistake.id, reason: 'Yanlış' });
  const { items } = await owner.call('listCharges', {});
  await school.collect(items.slice(0, 2), 110_000);

  expect(await textOf(owner.send('exportCharges', { ...JANUARY, language: 'en' }))).toBe(
    fileOf(
      'Due date;Student;Branch;Plan;Description;Status;Amount (TL);Due (TL);Paid (TL);Remaining (TL);Reference',
      ...[
        '02.01.2027;Bora Tan;Beşiktaş;;Package 1 (8-lesson);Paid;1000,00;1000,00;1000,00;0,00',
        '03.01.2027;Bora Tan;Beşiktaş;;Instalment 1 of 3;Overdue;333,34;333,34;100,00;233,34',
        '15.01.2027;İpek Işık;Kadıköy;Gitar A;Monthly fee, January 2027;Pending;850,00;850,00;0,00;850,00',
        '20.01.2027;İpek Işık;Kadıköy;;Kitap;Void;99,00;0,00;0,00;0,00',
        '31.01.2027;İpek Işık;Kadıköy;Piyano;Lesson, 04.01.2027 08:00, 50 min;Pending;708,33;708,33;0,00;708,33',
      ].map((line, index) => `${line};${items[index]?.id}`),
    ),
  );
});

test('payments list each part, reversals and pay-backs, and add up to the report', async () => {
  const { owner, ipek, bora, besiktas, charge, collect, join } = await newSchool();
  const [ipeks, boras] = [
    await charge(ipek, 50_000, '2027-01-01'),
    await charge(bora, 90_000, '2027-01-02'),
  ];
  server.clock.set('2027-01-05T00:30:00+03:00');
  const both = await collect([ipeks, boras], 70_000);
  server.clock.set('2027-01-06T12:00:00+03:00');
  const mistake = await collect([boras], 1_000);
  await owner.call('reversePayment', { id: mistake.id, reason: 'Yanlış' });
  await owner.call('voidCharge', { id: ipeks.id, reason: 'Yanlış' });
  server.clock.set('2027-01-07T18:15:00+03:00');
  const back = await owner.call('createPayBack', {
    studentId: ipek.id,
    amountKurus: 500,
    method: 'transfer',
  });

  const file = await textOf(owner.send('exportPayments', JANUARY));
  expect(file).toBe(
    fileOf(
      'Tarih;Saat;Öğrenci;Şube;İşlem;Yöntem;Durum;Tutar (TL);Tahsil edilen (TL);İşlemi yapan;Kayıt no',
      `05.01.2027;00:30;Bora Tan;Beşiktaş;Tahsilat;Nakit;Geçerli;200,00;200,00;Selin Aydın;${both.id}`,
      `05.01.2027;00:30;İpek Işık;Kadıköy;Tahsilat;Nakit;Geçerli;500,00;500,00;Selin Aydın;${both.id}`,
      `06.01.2027;12:00;Bora Tan;Beşiktaş;Tahsilat;Nakit;Geri alındı;10,00;0,00;Selin Aydın;${mistake.id}`,
      `07.01.2027;18:15;İpek Işık;Kadıköy;İade;Havale/EFT;Geçerli;-5,00;-5,00;Selin Aydın;${back.id}`,
    ),
  );
  const report = await owner.call('getReport', JANUARY);
  const charges = await textOf(owner.send('exportCharges', JANUARY));
  expect(kurusIn(file, 'Tahsil edilen (TL)')).toBe(report.collectedKurus);
  expect(kurusIn(charges, 'Vadesi gelen (TL)')).toBe(report.dueKurus);

  const manager = await join('manager', { branchIds: [besiktas] });
  for (const name of ['exportCharges', 'exportPayments', 'exportReport'] as const) {
    const seen = await textOf(manager.send(name, JANUARY));
    expect(seen).toContain('Beşiktaş');
    expect(seen).not.toMatch(/İpek|Kadıköy/);
    expect(await textOf(owner.send(name, { ...JANUARY, branchId: besiktas }))).toBe(seen);
  }
});

test('what users typed stays text', async () => {
  const { owner, addStudent, charge } = await newSchool();
  await charge(await addStudent('=1+1'), 100, '2027-01-01', '-5');
  await charge(await addStudent('<b>Ada</b>'), 100, '2027-01-02', '@SUM(A1); "nota"');
  const file = await textOf(owner.send('exportCharges', {}));
  expect(file).toContain(`01.01.2027;'=1+1;Kadıköy;;'-5;`);
  expect(file).toContain(`02.01.2027;<b>Ada</b>;Kadıköy;;"'@SUM(A1); ""nota""";`);
});

test('a deleted student’s money stays, under no name', async () => {
  const { owner, ipek, charge, collect } = await newSchool();
  await collect([await charge(ipek, 100, '2027-01-01', 'İpek için kitap')], 100);
  await owner.call('deleteStudent', { id: ipek.id });
  for (const name of ['exportCharges', 'exportPayments'] as const) {
    const file = await textOf(owner.send(name, {}));
    expect(columnOf(file, 'Öğrenci')).toEqual(['Silinmiş öğrenci']);
    expect(file).not.toContain('İpek');
  }
});

test('the whole history exports after the trial, in the user’s language', async () => {
  const { owner, ipek, charge } = await newSchool();
  await charge(ipek, 100, '2019-01-01');
  await charge(ipek, 100, '2030-01-01');
  await owner.call('updateAccount', { language: 'en' });
  server.clock.set('2027-03-10T09:00:00+03:00');

  const response = await owner.send('exportCharges', {});
  expect(response.headers.get('Content-Disposition')).toContain('kursiva-charges-2027-03-10.csv');
  expect(columnOf(await textOf(response), 'Due date')).toEqual(['01.01.2019', '01.01.2030']);
});

test('readers who do not read hold no connection, and still get the moment they asked for', async () => {
  const { owner, ipek, charge, collect } = await newSchool();
  const first = await charge(ipek, 100, '2027-01-31');
  await server.query(
    `insert into charges (institution_id, branch_id, student_id, origin, amount_kurus, due_date, created_at)
     select institution_id, branch_id, student_id, origin, n, '2027-01-01', created_at
     from charges, generate_series(1, 2000) n where id = $1`,
    [first.id],
  );

  const unread = await Promise.all(
    Array.from({ length: 12 }, () => owner.send('exportCharges', {})),
  );
  const pool = server.services.db.$client;
  expect(pool.idleCount).toBe(pool.totalCount);
  await collect([first], 100);

  for (const file of await Promise.all(unread.map(textOf))) {
    expect(new Set(columnOf(file, 'Kayıt no')).size).toBe(2001);
    expect(kurusIn(file, 'Kalan (TL)')).toBe(2_001_000 + 100);
  }
});

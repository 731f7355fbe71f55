import type { TestServer } from '../../server/test/support/testServer';
import { NOW, TODAY } from './environment';

/** The ids of the demo school's records that the scenarios open. */
export async function findDemoIds(server: TestServer) {
  async function findId(table: string, condition: string, ...values: string[]): Promise<string> {
    const [row] = await server.query(`select id from ${table} where ${condition} limit 1`, values);
    if (!row) throw new Error(`The demo school has no ${table} where ${condition}`);
    return row.id;
  }
  const findByName = (table: string, name: string) => findId(table, 'name = $1', name);
  const findPlan = (studentId: string) => findId('plans', 'student_id = $1', studentId);

  const child = await findByName('students', 'Çağrı Öztürk');
  const hourlyStudent = await findByName('students', 'İpek Işık');
  const packageStudent = await findByName('students', 'Ela Demir');
  const teacher = await findByName('teachers', 'Deniz Aksoy');
  const group = await findByName('groups', 'Gitar A');
  const findChildLesson = (condition: string) =>
    findId('lessons', `student_id = $1 and ${condition}`, child);
  const findCardPayment = (status: string) =>
    findId('payments', `method = 'online' and status = '${status}'`);
  const findDocument = (kind: string) =>
    findId('documents', `student_id = $1 and kind = '${kind}'`, child);

  return {
    child,
    hourlyStudent,
    packageStudent,
    newStudent: await findByName('students', 'Aras Bilgin'),
    groupMember: await findByName('students', 'Can Özkan'),
    parent: await findByName('parents', 'Aylin Öztürk'),
    teacher,
    groupTeacher: await findByName('teachers', 'Mert Kaya'),
    branch: await findId('branches', 'id = (select branch_id from students where id = $1)', child),
    managerInvitation: await findId('invitations', `role = 'manager' and name = 'Murat Er'`),
    group,
    fullGroup: await findByName('groups', 'Oda müziği'),
    groupLesson: await findId(
      'lessons',
      'group_id = $1 and start > $2 order by start',
      group,
      TODAY,
    ),
    doneGroupLesson: await findId(
      'lessons',
      `group_id = $1 and id in (select lesson_id from places where mark = 'excused')`,
      group,
    ),
    upcomingLesson: await findChildLesson(
      `status = 'scheduled' and series_id is not null and start > '${NOW}' order by start`,
    ),
    doneLesson: await findChildLesson(`status = 'done' order by start desc`),
    cancelledLesson: await findChildLesson(`status = 'cancelled' order by start desc`),
    fixedPlan: await findPlan(child),
    hourlyPlan: await findPlan(hourlyStudent),
    packagePlan: await findPlan(packageStudent),
    overdueCharge: await findId(
      'charges',
      'student_id = $1 and paid_kurus < amount_kurus order by due_date',
      child,
    ),
    voidCharge: await findId('charges', 'student_id = $1 and voided_at is not null', hourlyStudent),
    cardPayment: await findCardPayment('succeeded'),
    failedCardPayment: await findCardPayment('failed'),
    reversedPayment: await findId('payments', 'reversed_at is not null'),
    contract: await findDocument('contract'),
    healthReport: await findDocument('health'),
  };
}

export type DemoIds = Awaited<ReturnType<typeof findDemoIds>>;

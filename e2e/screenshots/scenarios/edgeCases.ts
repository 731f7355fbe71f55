import { readFile } from 'node:fs/promises';
import { createSchool, newPhone } from '../../../server/test/support/school';
import type { TestServer } from '../../../server/test/support/testServer';
import { TODAY } from '../environment';
import { defineScenario, tapEach, type Suite } from '../scenario';
import { SAMPLE_IMAGE_PATH } from './people';

const emptyScenarios = [
  defineScenario('dashboard', 'Dashboard'),
  defineScenario('calendar', 'Calendar'),
  defineScenario('editor', 'LessonEditor'),
  defineScenario('students', 'Students'),
  defineScenario('collections', 'Collections'),
  defineScenario('receivables', 'Receivables'),
  defineScenario('day-payments', 'DayPayments'),
  defineScenario('credit', 'Credits'),
  defineScenario('pool', 'MakeupPool'),
  defineScenario('groups', 'Groups'),
  defineScenario('reports', 'Reports'),
  defineScenario('closed-days', 'ClosedDays'),
  defineScenario('staff', 'StaffAndBranches', { section: 'teachers' }),
  defineScenario('sms-log', 'SmsLog'),
  defineScenario('notifications', 'Notifications'),
];

/** A school whose names have 40 letters and whose sums have seven figures. */
async function createLongTextSchool(server: TestServer) {
  const school = await createSchool(server, {
    name: 'Küçükçekmece Güzel Sanatlar ve Dil Okulu',
    branchName: 'Gaziosmanpaşa Karadeniz Mahallesi Şubesi',
    ownerName: 'Şehrazat Nurbanu Küçükkaramehmetoğulları',
  });
  const { owner, branchId } = school;
  const { id: teacherId } = await school.addTeacher('Abdurrahman Muzaffer Hacımüftüoğullarlı');
  const { id: studentId } = await school.addStudent('Zeynep Gülümser Büyükçekmecelioğullarından');
  const parent = await school.addParent([studentId], {
    name: 'Müzeyyen Şükran Büyükçekmecelioğullarından',
  });
  const name = 'İleri seviye yetişkin oda müziği topluluğu';
  const { id: groupId } = await owner.call('createGroup', {
    name,
    branchId,
    teacherId,
    capacity: 50,
  });
  await owner.call('addGroupMember', { id: groupId, studentId });

  async function bookLesson(time: string, attendee: object) {
    const lesson = { branchId, teacherId, room: 'Salon', durationMin: 45, ...attendee };
    const { lessons } = await owner.call('createLessons', { ...lesson, start: `${TODAY}T${time}` });
    return lessons[0]?.id ?? '';
  }
  const lessonId = await bookLesson('15:00', { studentId });
  await bookLesson('16:00', { groupId });
  await owner.call('cancelLesson', {
    id: await bookLesson('18:00', { studentId }),
    reason: 'Yoğun kar yağışı nedeniyle valilik okulları tatil etti',
  });
  const charge = await owner.call('createCharge', {
    studentId,
    description: 'Uluslararası yaz okulu ve konaklama bedeli',
    amountKurus: 123_456_789,
    dueDate: '2027-01-05',
  });
  await owner.call('recordConsent', { id: studentId, givenBy: parent.name });
  const { id: documentId } = await owner.call(
    'uploadDocument',
    { id: studentId, kind: 'other' },
    {
      file: new File(
        [await readFile(SAMPLE_IMAGE_PATH)],
        'Yaz okulu için veli muvafakatnamesi ve eki.png',
      ),
    },
  );
  await owner.call('createInvitation', {
    role: 'teacher',
    personId: teacherId,
    targetPhone: newPhone(),
  });

  const scenarios = [
    defineScenario('dashboard', 'Dashboard'),
    defineScenario('calendar', 'Calendar'),
    defineScenario('editor', 'LessonEditor', {
      branchId,
      teacherId,
      studentId,
      start: `${TODAY}T16:15`,
    }),
    defineScenario('lesson', 'LessonDetail', { lessonId }),
    defineScenario('pool', 'MakeupPool'),
    defineScenario('students', 'Students'),
    defineScenario('file-parents', 'StudentFile', { studentId, screen: 'StudentParents' }),
    defineScenario('collections', 'Collections'),
    defineScenario('group', 'GroupDetail', { groupId }),
    defineScenario('teacher', 'TeacherDetail', { teacherId }),
  ];
  return { ...school, scenarios, teacherId, documentId, parentId: parent.id, chargeId: charge.id };
}

export async function createEdgeCaseSuites(server: TestServer): Promise<Suite[]> {
  const empty = await createSchool(server);
  await empty.owner.call('updateBranch', { id: empty.branchId, rooms: [] });

  const longText = await createLongTextSchool(server);
  const parent = await longText.join('parent', { personId: longText.parentId });
  const { paymentId } = await parent.call('startCardPayment', { chargeIds: [longText.chargeId] });

  const ended = await createLongTextSchool(server);
  await server.query(`update institutions set trial_ends_at = '2027-01-20' where id = $1`, [
    ended.institution.id,
  ]);

  return [
    { name: 'empty', caller: empty.owner, scenarios: emptyScenarios },
    {
      name: 'long',
      caller: longText.owner,
      scenarios: [
        ...longText.scenarios,
        defineScenario(
          'invitation',
          'TeacherDetail',
          { teacherId: longText.teacherId },
          tapEach('access.invitation.appAccess'),
        ),
        defineScenario('collect', 'Collections', {}, tapEach('charges.collect')),
        defineScenario('document', 'DocumentViewer', { documentId: longText.documentId }),
        defineScenario('reports', 'Reports'),
        defineScenario('more', 'More'),
      ],
    },
    {
      name: 'long-parent',
      caller: parent,
      scenarios: [
        defineScenario('home', 'ParentHome'),
        defineScenario('card', 'CardPayment'),
        defineScenario('card-awaiting', 'CardResult', { paymentId }),
      ],
    },
    { name: 'trial-ended', caller: ended.owner, scenarios: ended.scenarios },
  ];
}

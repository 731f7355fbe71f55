import type { Input } from '@kursiva/core/contract';
import type { Parent, Student } from '@kursiva/core/contract/students';
import { at, plusDays, timeAt, type LocalDate } from '@kursiva/core/rules/dates';
import type { Caller } from '../caller';
import { BRANCHES, inTurn, PARENT_FIRST_NAMES, TEACHERS, type TeacherRole } from './cast';

const TERM_DAYS = 36 * 7;

const PRIVATE_PLANS = [
  { type: 'fixed', amountKurus: 3_000_000, instalments: 9 },
  { type: 'hourly', amountKurus: 85_000 },
  { type: 'package', amountKurus: 640_000, packageSize: 8 },
] satisfies Partial<Input<'createPlan'>>[];

const phoneNumber = (serial: number) => `0532 000 ${String(serial).padStart(4, '0')}`;

/** Enrols everyone and plans the term that starts on `monday`. */
export async function openSchool(owner: Caller, firstBranchId: string, monday: LocalDate) {
  const branches = [
    await owner.call('updateBranch', { id: firstBranchId, rooms: [...BRANCHES[0].rooms] }),
    await owner.call('createBranch', { name: BRANCHES[1].name, rooms: [...BRANCHES[1].rooms] }),
  ] as const;
  const students: Student[] = [];
  const parents: Parent[] = [];

  async function enrol(name: string, branchId: string): Promise<string> {
    const serial = students.length;
    const student = await owner.call('createStudent', {
      name,
      branchId,
      birthDate: plusDays(monday, -2900 - serial * 53),
    });
    students.push(student);
    const surname = name.slice(name.lastIndexOf(' '));
    parents.push(
      await owner.call('createParent', {
        name: inTurn(PARENT_FIRST_NAMES, serial) + surname,
        phone:
          parents.find((parent) => parent.name.endsWith(surname))?.phone ??
          phoneNumber(100 + serial),
        smsOptIn: serial % 12 !== 11,
        studentIds: [student.id],
        linkKnownPhone: true,
      }),
    );
    return student.id;
  }

  async function employ(
    { name, subject, branch, room, weekdays, group, ...role }: TeacherRole,
    serial: number,
  ) {
    const branchId = branches[branch].id;
    const teacher = await owner.call('createTeacher', {
      name,
      phone: phoneNumber(10 + serial),
      branchIds: [branchId],
    });
    const weekly = (weekday: number, minutes: number) => ({
      branchId,
      teacherId: teacher.id,
      room,
      start: at(plusDays(monday, weekday - 1), timeAt(minutes)),
      repeatUntil: plusDays(monday, TERM_DAYS),
    });

    for (const [turn, studentName] of role.students.entries()) {
      const studentId = await enrol(studentName, branchId);
      const firstDue = plusDays(monday, (students.length * 5) % 23);
      await owner.call('createPlan', {
        studentId,
        label: subject,
        firstDue,
        ...inTurn(PRIVATE_PLANS, turn),
      });
      const minutes = (13 + (serial % 3) + Math.floor(turn / weekdays.length) * 1.5) * 60;
      await owner.call('createLessons', {
        ...weekly(inTurn(weekdays, turn), minutes),
        studentId,
        durationMin: inTurn([60, 60, 45, 60, 50], turn),
      });
    }

    if (group) {
      const { id } = await owner.call('createGroup', {
        name: group.name,
        capacity: group.capacity,
        branchId,
        teacherId: teacher.id,
      });
      for (const member of group.members) {
        const studentId = await enrol(member, branchId);
        await owner.call('addGroupMember', { id, studentId });
        await owner.call('createPlan', {
          studentId,
          groupId: id,
          type: 'monthly',
          amountKurus: 200_000,
          firstDue: plusDays(monday, serial * 4),
        });
      }
      await owner.call('createLessons', {
        ...weekly(group.weekday, group.weekday > 5 ? 11 * 60 : 17 * 60 + 30),
        groupId: id,
        durationMin: 90,
      });
    }
    return teacher;
  }

  const teachers = [];
  for (const [serial, role] of TEACHERS.entries()) teachers.push(await employ(role, serial));
  return { branches, teachers, students, parents };
}

export type OpenedSchool = Awaited<ReturnType<typeof openSchool>>;

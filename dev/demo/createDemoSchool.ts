import type { Input } from '@kursiva/core/contract';
import { DEFAULT_TIMEZONE } from '@kursiva/core/contract/institution';
import { at, daysBetween, mondayOf, plusDays } from '@kursiva/core/rules/dates';
import { zoneOf } from '@kursiva/core/rules/zone';
import { extendTrial } from '@kursiva/server/features/institution/operate';
import { sweep } from '@kursiva/server/sweep';
import { signIn } from '../caller';
import type { DevServer } from '../server/startDevServer';
import { TEST_LOGINS } from '../server/testLogins';
import { acceptHolidays } from './acceptHolidays';
import { addLooseEnds } from './addLooseEnds';
import { BRANCHES, inTurn, SCHOOL } from './cast';
import { openSchool } from './openSchool';
import { playDay } from './playDay';
import { addFailedReminder, addRetriedCardPayment } from './providerFailures';

/** Sets the server's clock back, lives through the months up to its present by the API, and returns the five members. */
export async function createDemoSchool(server: DevServer, historyDays = 98) {
  const { clock, services } = server;
  const zone = zoneOf(DEFAULT_TIMEZONE);
  const present = clock.now();
  const today = zone.dateOf(present);
  const firstMonday = mondayOf(plusDays(today, -historyDays));
  const age = daysBetween(firstMonday, today);

  clock.set(zone.instantOf(at(firstMonday, '09:00')));
  const user = await signIn(server, TEST_LOGINS.owner);
  const { institution, branch, membership } = await user.call('createInstitution', {
    name: SCHOOL.name,
    branchName: BRANCHES[0].name,
    ownerName: SCHOOL.owner,
  });
  await extendTrial(services, institution.id, age - 1);
  const owner = user.as(membership.id);
  await acceptHolidays(owner, today);
  const school = await openSchool(owner, branch.id, firstMonday);

  async function invite(
    role: Input<'createInvitation'>['role'],
    person: { id?: string; phone?: string | null },
  ) {
    const { code } = await owner.call('createInvitation', {
      role,
      personId: person.id,
      targetPhone: person.phone ?? '0532 000 00 01',
      name: SCHOOL.manager,
      branchIds: [branch.id],
    });
    await sweep(services);
    return signIn(server, TEST_LOGINS[role], code);
  }
  const members = {
    owner,
    manager: await invite('manager', { phone: '0532 000 00 02' }),
    teacher: await invite('teacher', inTurn(school.teachers, 0)),
    parent: await invite('parent', inTurn(school.parents, 0)),
    student: await invite('student', inTurn(school.students, 0)),
  };

  for (let daysAgo = age; daysAgo >= 0; daysAgo--) {
    const date = plusDays(today, -daysAgo);
    clock.set(daysAgo > 0 ? zone.instantOf(at(date, '21:00')) : present);
    if (date.endsWith('-01')) await sweep(services);
    await playDay(owner, date, daysAgo, clock.now());
    if (daysAgo === 1) {
      await addRetriedCardPayment(server, members, inTurn(school.students, 0).id, date);
      await addFailedReminder(server, owner);
    }
  }
  await addLooseEnds(owner, members.teacher, school, today);
  await sweep(services);
  return members;
}

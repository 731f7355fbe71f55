import type { Role } from '@kursiva/core/contract/endpoint';
import { TEST_LOGINS } from '../../dev/server/testLogins';
import type { TestServer } from '../../server/test/support/testServer';
import { findDemoIds } from './demoIds';
import type { Suite } from './scenario';
import { newUserScenarios, signedOutScenarios } from './scenarios/access';
import { listLessonScenarios, listPlanningScenarios } from './scenarios/lessons';
import { listMoneyScenarios, listPlanScenarios } from './scenarios/money';
import { createEdgeCaseSuites } from './scenarios/edgeCases';
import { listInstitutionScenarios, listStudentFileScenarios } from './scenarios/people';
import {
  listManagerScenarios,
  listStudentRoleScenarios,
  listParentScenarios,
  listTeacherScenarios,
} from './scenarios/roles';
import { listNetworkScenarios } from './scenarios/network';

export async function createSuites(server: TestServer): Promise<Suite[]> {
  async function signInAs(role: Role) {
    const user = await server.signIn(TEST_LOGINS[role]);
    const [membership] = (await user.call('getAccount', {})).memberships;
    return membership ? user.as(membership.id) : user;
  }
  const ids = await findDemoIds(server);
  const owner = await signInAs('owner');
  const ownerScenarioFactories = [
    listLessonScenarios,
    listPlanningScenarios,
    listMoneyScenarios,
    listPlanScenarios,
    listStudentFileScenarios,
    listInstitutionScenarios,
  ];

  return [
    ...ownerScenarioFactories.map((listScenarios) => ({
      name: 'owner',
      caller: owner,
      scenarios: listScenarios(ids),
    })),
    { name: 'manager', caller: await signInAs('manager'), scenarios: listManagerScenarios(ids) },
    { name: 'teacher', caller: await signInAs('teacher'), scenarios: listTeacherScenarios(ids) },
    { name: 'parent', caller: await signInAs('parent'), scenarios: listParentScenarios(ids) },
    {
      name: 'student',
      caller: await signInAs('student'),
      scenarios: listStudentRoleScenarios(ids),
    },
    { name: 'signed-out', caller: server.nobody, scenarios: signedOutScenarios },
    {
      name: 'new-user',
      caller: await server.signIn('yeni@kursiva.example'),
      scenarios: newUserScenarios,
    },
    { name: 'network', caller: owner, scenarios: listNetworkScenarios(ids) },
    ...(await createEdgeCaseSuites(server)),
  ];
}

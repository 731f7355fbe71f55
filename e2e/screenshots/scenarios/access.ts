import { newPhone } from '../../../server/test/support/school';
import { defineScenario } from '../scenario';

export const signedOutScenarios = [
  defineScenario('sign-in', 'SignIn'),
  defineScenario('sign-in-invalid', 'SignIn', undefined, async (driver) => {
    await driver.fill('access.identifier', '0532 12');
    await driver.tap('access.sendCode');
  }),
  defineScenario('invitation', 'Invite', { code: '7KQ4M2XD' }),
  defineScenario('sign-in-code', 'SignIn', undefined, async (driver) => {
    await driver.fill('access.identifier', newPhone());
    await driver.tap('access.sendCode');
  }),
];

export const newUserScenarios = [
  defineScenario('no-membership', 'NoMembership'),
  defineScenario('setup', 'InstitutionSetup'),
  defineScenario('invitation', 'Invite'),
  defineScenario('account', 'Account'),
];

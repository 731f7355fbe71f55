import type { DemoIds } from '../demoIds';
import type { NetworkMode } from '../PageDriver';
import { defineScenario, tapEach, type Scenario } from '../scenario';

/** Opens the scenario's path with an empty cache, in `networkMode`. */
const openUncached = (networkMode: NetworkMode, scenario: Scenario): Scenario => ({
  ...scenario,
  path: '/settings',
  async steps(driver) {
    driver.networkMode = networkMode;
    await driver.navigateTo(scenario.path);
  },
});

/** Loads the scenario's path online, then returns to it offline. */
const reopenOffline = (scenario: Scenario): Scenario => ({
  ...scenario,
  async steps(driver) {
    driver.networkMode = 'offline';
    await driver.navigateTo('/settings/sms');
    await driver.navigateTo(scenario.path);
    await scenario.steps?.(driver);
  },
});

export const listNetworkScenarios = (ids: DemoIds) => [
  openUncached('pending', defineScenario('loading', 'Collections')),
  openUncached('serverError', defineScenario('failed', 'Collections')),
  openUncached('offline', defineScenario('offline-uncached', 'Reports')),
  reopenOffline(defineScenario('offline-collections', 'Collections')),
  reopenOffline(defineScenario('offline-pool', 'MakeupPool')),
  reopenOffline(
    defineScenario('offline-plan', 'StudentFile', { studentId: ids.child, screen: 'StudentPlan' }),
  ),
  reopenOffline(
    defineScenario(
      'offline-attendance',
      'LessonDetail',
      { lessonId: ids.doneLesson },
      tapEach('lessonRow.absent'),
    ),
  ),
];

import type { PageDriver } from '../PageDriver';
import type { DemoIds } from '../demoIds';
import { defineScenario, tapEach } from '../scenario';

export function listMoneyScenarios(ids: DemoIds) {
  const overdue = { chargeId: ids.overdueCharge };
  const payment = { paymentId: ids.cardPayment };
  return [
    defineScenario('collections', 'Collections'),
    defineScenario('collections-overdue', 'Collections', { status: 'overdue' }),
    defineScenario('collections-paid', 'Collections', { status: 'paid' }),
    defineScenario('collect', 'Collections', {}, tapEach('charges.collect')),
    defineScenario('collect-too-much', 'ChargeDetail', overdue, async (driver) => {
      await driver.tap('charges.collect');
      await driver.fill('common.amount', '90.000');
      await driver.tap('charges.collect');
    }),
    defineScenario('charge-new', 'Collections', {}, tapEach('charges.oneOff.action')),
    defineScenario('charge', 'ChargeDetail', overdue),
    defineScenario('charge-void', 'ChargeDetail', overdue, tapEach('charges.void.action')),
    defineScenario('charge-voided', 'ChargeDetail', { chargeId: ids.voidCharge }),
    defineScenario('charge-lessons', 'LessonCharges', {
      planId: ids.hourlyPlan,
      dueDate: '2027-01-31',
    }),
    defineScenario('payment', 'PaymentDetail', payment),
    defineScenario('payment-reverse', 'PaymentDetail', payment, tapEach('payments.reverse.action')),
    defineScenario('payment-reversed', 'PaymentDetail', { paymentId: ids.reversedPayment }),
    defineScenario('credit', 'Credits'),
    defineScenario('credit-use', 'Credits', undefined, tapEach('payments.credit.use')),
    defineScenario('credit-pay-back', 'Credits', undefined, tapEach('payments.payBack.action')),
    defineScenario('receivables', 'Receivables'),
    defineScenario('receivables-months', 'Receivables', {}, tapEach('charges.receivables.months')),
    defineScenario('day-payments', 'DayPayments', { date: '2027-01-20' }),
    defineScenario('reports', 'Reports'),
    defineScenario('reports-months', 'Reports', undefined, tapEach('reports.monthByMonth')),
    defineScenario('reports-period', 'Reports', undefined, tapEach('reports.periods.sixMonths')),
  ];
}

export function listPlanScenarios(ids: DemoIds) {
  const newStudent = { studentId: ids.newStudent };
  const packagePlan = { studentId: ids.packageStudent, planId: ids.packagePlan };
  const enterPrice = (type: string, amount: string) => async (driver: PageDriver) => {
    await driver.tap(`plans.types.${type}`);
    await driver.fill(`plans.amount.${type}`, amount);
  };
  return [
    defineScenario('plan-new-hourly', 'PlanEditor', newStudent, enterPrice('hourly', '850')),
    defineScenario(
      'plan-new-package',
      'PlanEditor',
      { studentId: ids.child },
      enterPrice('package', '6.400'),
    ),
    defineScenario('plan-new-fixed', 'PlanEditor', newStudent, async (driver) => {
      await enterPrice('fixed', '10.000')(driver);
      await driver.fill('plans.editor.instalments', '3');
    }),
    defineScenario(
      'plan-new-monthly',
      'PlanEditor',
      { studentId: ids.groupMember, groupId: ids.group },
      enterPrice('monthly', '2.400'),
    ),
    defineScenario('plan-fixed', 'PlanDetail', { studentId: ids.child, planId: ids.fixedPlan }),
    defineScenario('plan-package', 'PlanDetail', packagePlan),
    defineScenario('plan-price', 'PlanDetail', packagePlan, tapEach('plans.change.price')),
    defineScenario('plan-finish', 'PlanDetail', packagePlan, tapEach('plans.end.action')),
    defineScenario('statement', 'Statement', { studentId: ids.packageStudent }),
    defineScenario('not-priced', 'NotPriced'),
    defineScenario('not-priced-choice', 'NotPriced', {}, tapEach('Aras Bilgin')),
  ];
}

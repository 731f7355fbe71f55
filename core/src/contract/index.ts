import type { z } from 'zod';
import { accessEndpoints, accessRefusals } from './access';
import { cardPaymentEndpoints, cardPaymentRefusals } from './cardPayments';
import { chargeEndpoints, chargeRefusals } from './charges';
import { documentEndpoints, documentRefusals } from './documents';
import { generalEndpoints, generalRefusals } from './general';
import { groupEndpoints, groupRefusals } from './groups';
import { institutionEndpoints, institutionRefusals } from './institution';
import { lessonEndpoints, lessonRefusals } from './lessons';
import { makeupEndpoints, makeupRefusals } from './makeups';
import { messageEndpoints, messageRefusals } from './messages';
import { paymentEndpoints, paymentRefusals } from './payments';
import { planningEndpoints, planningRefusals } from './planning';
import { planEndpoints, planRefusals } from './plans';
import { reminderEndpoints, reminderRefusals } from './reminders';
import { reportEndpoints, reportRefusals } from './reports';
import { studentEndpoints, studentRefusals } from './students';

/** Every endpoint. The server's routes, the app's client and the OpenAPI file all come from it. */
export const contract = {
  ...generalEndpoints,
  ...accessEndpoints,
  ...institutionEndpoints,
  ...studentEndpoints,
  ...groupEndpoints,
  ...lessonEndpoints,
  ...makeupEndpoints,
  ...planningEndpoints,
  ...planEndpoints,
  ...chargeEndpoints,
  ...paymentEndpoints,
  ...cardPaymentEndpoints,
  ...messageEndpoints,
  ...reminderEndpoints,
  ...documentEndpoints,
  ...reportEndpoints,
};

export const refusals = {
  ...generalRefusals,
  ...accessRefusals,
  ...institutionRefusals,
  ...studentRefusals,
  ...groupRefusals,
  ...lessonRefusals,
  ...makeupRefusals,
  ...planningRefusals,
  ...planRefusals,
  ...chargeRefusals,
  ...paymentRefusals,
  ...cardPaymentRefusals,
  ...messageRefusals,
  ...reminderRefusals,
  ...documentRefusals,
  ...reportRefusals,
};

export type Contract = typeof contract;
export type EndpointName = keyof Contract;
export type RefusalCode = keyof typeof refusals;

/** What a caller sends. */
export type Input<Name extends EndpointName> = z.input<Contract[Name]['input']>;
/** What a handler receives: checked, tidied and with defaults filled in. */
export type Parsed<Name extends EndpointName> = z.output<Contract[Name]['input']>;
export type Answer<Name extends EndpointName> = z.output<Contract[Name]['answer']>;

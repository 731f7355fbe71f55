import { defineEndpoints, defineRefusals } from './endpoint';

export const cardPaymentEndpoints = defineEndpoints({});

export const cardPaymentRefusals = defineRefusals({});

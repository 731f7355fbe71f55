import { defineEndpoints, defineRefusals } from './endpoint';

export const paymentEndpoints = defineEndpoints({});

export const paymentRefusals = defineRefusals({});

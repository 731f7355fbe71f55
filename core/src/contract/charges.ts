import { defineEndpoints, defineRefusals } from './endpoint';

export const chargeEndpoints = defineEndpoints({});

export const chargeRefusals = defineRefusals({});

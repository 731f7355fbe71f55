import { defineEndpoints, defineRefusals } from './endpoint';

export const planEndpoints = defineEndpoints({});

export const planRefusals = defineRefusals({});

import { defineEndpoints, defineRefusals } from './endpoint';

export const planningEndpoints = defineEndpoints({});

export const planningRefusals = defineRefusals({});

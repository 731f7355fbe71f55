import { defineEndpoints, defineRefusals } from './endpoint';

export const reportEndpoints = defineEndpoints({});

export const reportRefusals = defineRefusals({});

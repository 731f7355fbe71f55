import { defineEndpoints, defineRefusals } from './endpoint';

export const messageEndpoints = defineEndpoints({});

export const messageRefusals = defineRefusals({});

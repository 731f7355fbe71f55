import { defineEndpoints, defineRefusals } from './endpoint';

export const groupEndpoints = defineEndpoints({});

export const groupRefusals = defineRefusals({});

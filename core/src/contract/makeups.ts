import { defineEndpoints, defineRefusals } from './endpoint';

export const makeupEndpoints = defineEndpoints({});

export const makeupRefusals = defineRefusals({});

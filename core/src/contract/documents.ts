import { defineEndpoints, defineRefusals } from './endpoint';

export const documentEndpoints = defineEndpoints({});

export const documentRefusals = defineRefusals({});

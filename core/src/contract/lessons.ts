import { defineEndpoints, defineRefusals } from './endpoint';

export const lessonEndpoints = defineEndpoints({});

export const lessonRefusals = defineRefusals({});

import { defineEndpoints, defineRefusals } from './endpoint';

export const reminderEndpoints = defineEndpoints({});

export const reminderRefusals = defineRefusals({});

import * as access from './access';
import * as calendar from './calendar';
import * as card from './card';
import * as charges from './charges';
import * as common from './common';
import * as documents from './documents';
import * as groups from './groups';
import * as homes from './homes';
import * as institution from './institution';
import * as kit from './kit';
import * as lessonEditor from './lessonEditor';
import * as lessonRow from './lessonRow';
import * as lessons from './lessons';
import * as makeups from './makeups';
import * as messages from './messages';
import * as navigation from './navigation';
import * as payments from './payments';
import * as planning from './planning';
import * as plans from './plans';
import * as reports from './reports';
import * as students from './students';

export const en = {
  access: access.en,
  calendar: calendar.en,
  card: card.en,
  charges: charges.en,
  common: common.en,
  documents: documents.en,
  groups: groups.en,
  homes: homes.en,
  institution: institution.en,
  kit: kit.en,
  lessonEditor: lessonEditor.en,
  lessonRow: lessonRow.en,
  lessons: lessons.en,
  makeups: makeups.en,
  messages: messages.en,
  navigation: navigation.en,
  payments: payments.en,
  planning: planning.en,
  plans: plans.en,
  reports: reports.en,
  students: students.en,
};

export const tr: typeof en = {
  access: access.tr,
  calendar: calendar.tr,
  card: card.tr,
  charges: charges.tr,
  common: common.tr,
  documents: documents.tr,
  groups: groups.tr,
  homes: homes.tr,
  institution: institution.tr,
  kit: kit.tr,
  lessonEditor: lessonEditor.tr,
  lessonRow: lessonRow.tr,
  lessons: lessons.tr,
  makeups: makeups.tr,
  messages: messages.tr,
  navigation: navigation.tr,
  payments: payments.tr,
  planning: planning.tr,
  plans: plans.tr,
  reports: reports.tr,
  students: students.tr,
};

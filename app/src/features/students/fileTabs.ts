// The tabs of the student file, each exported under its route's name.
export { AttendanceTab as StudentAttendance } from '@/features/lessons/studentFile/AttendanceTab';
export { LessonsTab as StudentLessons } from '@/features/lessons/studentFile/LessonsTab';
export { ParentsTab as StudentParents } from './parents/ParentsTab';
export { PlanTab as StudentPlan } from '@/features/billing/plans/PlanTab';
export { ConsentTab as StudentConsent } from '@/features/documents/ConsentTab';
export { DocumentsTab as StudentDocuments } from '@/features/documents/DocumentsTab';

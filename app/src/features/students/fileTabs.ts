// The tabs of the student file, each exported under its route's name.

// Lessons
export { AttendanceTab as StudentAttendance } from '@/features/lessons/studentFile/AttendanceTab';
export { LessonsTab as StudentLessons } from '@/features/lessons/studentFile/LessonsTab';

// Parents
export { ParentsTab as StudentParents } from './parents/ParentsTab';

// Plan
export { PlanTab as StudentPlan } from '@/features/billing/plans/PlanTab';

// Documents
export { ConsentTab as StudentConsent } from '@/features/documents/ConsentTab';
export { DocumentsTab as StudentDocuments } from '@/features/documents/DocumentsTab';

// The tabs of the student file, each exported under its route's name.

// Lessons

// Parents
export { ParentsTab as StudentParents } from './parents/ParentsTab';

// Plan

// Documents

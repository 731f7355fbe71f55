import type { Role } from '@kursiva/core/contract/endpoint';

/** The demo school's members. Their codes are as random as anyone's. */
export const TEST_LOGINS: Record<Role, string> = {
  owner: 'owner@kursiva.example',
  manager: 'manager@kursiva.example',
  teacher: 'teacher@kursiva.example',
  parent: 'parent@kursiva.example',
  student: 'student@kursiva.example',
};

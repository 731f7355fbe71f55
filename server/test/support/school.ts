import type { Input } from '@kursiva/core/contract';
import type { TestServer } from './testServer';

let phonesGiven = 0;
export const newPhone = () => `+90532${String(1_000_000 + ++phonesGiven)}`;

export const ROOMS = ['Piyano 1', 'Stüdyo', 'Salon'];

/** A new institution on trial, with its owner and one branch that has `ROOMS`, and ways to people it. */
export async function createSchool(
  server: TestServer,
  fields: Partial<Input<'createInstitution'>> = {},
) {
  const user = await server.signIn();
  const created = await user.call('createInstitution', {
    name: 'Moda Sanat Akademisi',
    branchName: 'Kadıköy',
    ownerName: 'Selin Aydın',
    ...fields,
  });
  const owner = user.as(created.membership.id);
  const branch = await owner.call('updateBranch', { id: created.branch.id, rooms: ROOMS });
  const branchId = branch.id;

  return {
    owner,
    institution: created.institution,
    branch,
    branchId,
    addBranch: (name = 'Beşiktaş') => owner.call('createBranch', { name, rooms: ROOMS }),
    addTeacher: (name = 'Deniz Aksoy', branchIds = [branchId]) =>
      owner.call('createTeacher', { name, branchIds }),
    addStudent: (name = 'İpek Işık', inBranchId = branchId) =>
      owner.call('createStudent', { name, branchId: inBranchId }),
    addParent: (studentIds: string[], parent: Partial<Input<'createParent'>> = {}) =>
      owner.call('createParent', {
        name: 'Aylin Işık',
        phone: newPhone(),
        smsOptIn: true,
        studentIds,
        ...parent,
      }),

    /** Invites someone and signs them in: `join('teacher', { personId })`, `join('manager', { branchIds })`. */
    async join(
      role: Input<'createInvitation'>['role'],
      invitee: Partial<Input<'createInvitation'>> = {},
    ) {
      const { code } = await owner.call('createInvitation', {
        role,
        targetPhone: newPhone(),
        branchIds: [branchId],
        ...invitee,
      });
      return server.signIn(undefined, code);
    },

    /** Lifts the trial, for tests that move the clock past it. */
    activate: () =>
      server.query('update institutions set activated = true where id = $1', [
        created.institution.id,
      ]),
  };
}

export type School = Awaited<ReturnType<typeof createSchool>>;

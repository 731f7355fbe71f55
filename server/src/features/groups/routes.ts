import type { groupEndpoints } from '@kursiva/core/contract/groups';
import type { Routes } from '../../http/handler';
import { createGroup, removeGroup, updateGroup } from './editGroup';
import { getGroup } from './getGroup';
import { handOver, previewHandover } from './handOver';
import { listGroups } from './loadGroups';
import { addGroupMember, removeGroupMember } from './members';

export const groupRoutes: Routes<typeof groupEndpoints> = {
  listGroups,
  getGroup,
  createGroup,
  updateGroup,
  removeGroup,
  addGroupMember,
  removeGroupMember,
  previewHandover,
  handOver,
};

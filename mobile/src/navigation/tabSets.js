import { Role } from '../generated/enums';
import { getRole, setRole } from '../state/role';

export const tabSets = {
  [Role.CUSTOMER]: ['Home', 'Orders', 'Trials', 'Chats', 'Profile'],
  [Role.PROVIDER]: ['Requests', 'Orders', 'Listings', 'Chats', 'Profile'],
};

/** Switches the role if only the other one has this tab. */
export function takeRoleFor(tab) {
  if (tabSets[getRole()].includes(tab)) return;
  setRole(Object.keys(tabSets).find((role) => tabSets[role].includes(tab)));
}

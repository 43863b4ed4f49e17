import { Role } from '../generated/enums';
import { createAccountStore } from './accountStore';

const useRoleStore = createAccountStore('role', () => ({
  role: Role.CUSTOMER,
}));

export const useRole = () => useRoleStore((state) => state.role);
export const getRole = () => useRoleStore.getState().role;
export const setRole = (role) => useRoleStore.setState({ role });

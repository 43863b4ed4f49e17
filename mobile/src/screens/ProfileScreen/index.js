import { useIsSandbox } from '../../api/config';
import { useCommunity, useMe } from '../../api/me';
import { useUnreadCount } from '../../api/notifications';
import { Screen } from '../../components/layout';
import { IconButton, Segmented } from '../../components/ui';
import { Role } from '../../generated/enums';
import { setRole, useRole } from '../../state/role';
import { AccountPanel } from './components/AccountPanel';
import { CommunityFigures } from './components/CommunityFigures';
import { Identity } from './components/Identity';
import { SandboxPanel } from './components/SandboxPanel';
import { SettingsPanel } from './components/SettingsPanel';
import { StorePanel } from './components/StorePanel';

const ROLES = [
  { value: Role.CUSTOMER, label: 'Customer', icon: 'search' },
  { value: Role.PROVIDER, label: 'Provider', icon: 'storefront-outline' },
];

export default function ProfileScreen({ navigation }) {
  const me = useMe();
  const community = useCommunity();
  const role = useRole();
  const unread = useUnreadCount();
  const isSandbox = useIsSandbox();

  return (
    <Screen
      large
      title="Profile"
      onRefresh={() => Promise.all([me.refetch(), community.refetch()])}
      actions={
        <>
          <IconButton
            variant="outlined"
            icon="create-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
          <IconButton
            variant="outlined"
            icon="notifications-outline"
            label="Notifications"
            badge={unread}
            onPress={() => navigation.navigate('Notifications')}
          />
        </>
      }
    >
      <Identity me={me.data} />
      <Segmented label="Role" options={ROLES} value={role} onChange={setRole} />
      {role === Role.PROVIDER && <StorePanel />}
      <CommunityFigures query={community} />
      {role === Role.CUSTOMER && <StorePanel />}
      <SettingsPanel me={me.data} />
      {isSandbox && <SandboxPanel />}
      <AccountPanel />
    </Screen>
  );
}

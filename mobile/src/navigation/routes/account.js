import { useUnreadCount } from '../../api/notifications';
import { LiveUpdates } from '../../services/LiveUpdates';

export const screens = [
  {
    name: 'EditProfile',
    path: 'profile/edit',
    load: () => import('../../screens/EditProfileScreen'),
    modal: true,
  },
  {
    name: 'Notifications',
    path: 'notifications',
    load: () => import('../../screens/NotificationsScreen'),
  },
];

export const tabs = [
  {
    name: 'Profile',
    path: 'profile',
    label: 'Profile',
    icon: 'person',
    load: () => import('../../screens/ProfileScreen'),
    useBadge: useUnreadCount,
  },
];

export const background = [LiveUpdates];

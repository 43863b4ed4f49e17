export const screens = [
  {
    name: 'Store',
    path: 'stores/:storeId',
    load: () => import('../../screens/StoreScreen'),
  },
];

export const tabs = [
  {
    name: 'Home',
    path: '',
    label: 'Home',
    icon: 'search',
    load: () => import('../../screens/HomeScreen'),
  },
];

export const background = [];

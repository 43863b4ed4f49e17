export const screens = [
  {
    name: 'StoreWizard',
    path: 'my-store/setup',
    load: () => import('../../screens/StoreWizardScreen'),
    modal: true,
  },
  {
    name: 'StoreSettings',
    path: 'my-store',
    load: () => import('../../screens/StoreSettingsScreen'),
  },
  {
    name: 'ListingEditor',
    path: 'listings/edit',
    load: () => import('../../screens/ListingEditorScreen'),
    modal: true,
  },
];

export const tabs = [
  {
    name: 'Listings',
    path: 'listings',
    label: 'Listings',
    icon: 'pricetags',
    load: () => import('../../screens/ListingsScreen'),
  },
];

export const background = [];

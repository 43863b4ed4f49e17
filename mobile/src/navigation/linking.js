import { getStateFromPath } from '@react-navigation/native';
import { appScheme } from '../config';
import { basePath, entryLink } from './entryLink';
import { screens, tabs } from './registry';
import { takeRoleFor } from './tabSets';

function pathsOf(routes) {
  return Object.fromEntries(
    routes.map(({ name, path, parse, stringify }) => [
      name,
      { path, parse, stringify },
    ]),
  );
}

export const linking = {
  prefixes: [`${appScheme}://`],
  getInitialURL: entryLink,
  config: {
    path: basePath,
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  },
  getStateFromPath(path, config) {
    // The bare address opens the first tab of whichever role was used last.
    if (path.replace(/\//g, '') === (basePath ?? '')) return undefined;
    const state = getStateFromPath(path, config);
    const tab = state?.routes[0].state?.routes[0].name;
    if (tab) takeRoleFor(tab);
    return state;
  },
};

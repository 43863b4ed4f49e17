import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { LinkType } from '../generated/enums';
import { takeRoleFor } from './tabSets';

export const navigationRef = createNavigationContainerRef();

const LINK_TARGETS = {
  [LinkType.ORDER]: { screen: 'Order', param: 'orderId' },
  [LinkType.CONVERSATION]: { screen: 'Conversation', param: 'conversationId' },
  [LinkType.TRIAL]: { screen: 'Trial', param: 'trialId' },
};

export function openTab(tab, params) {
  takeRoleFor(tab);
  navigationRef.navigate('Tabs', { screen: tab, params }, { pop: true });
}

/** Opens what a notification is about. */
export function openLink({ type, id }) {
  const { screen, param } = LINK_TARGETS[type];
  if (!isOn(screen, param, id))
    navigationRef.dispatch(StackActions.push(screen, { [param]: id }));
}

function isOn(screen, param, id) {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return route?.name === screen && route.params?.[param] === id;
}

/** Whether this is the conversation on screen, whose messages need no banner. */
export function isOpenChat({ type, id }) {
  const { screen, param } = LINK_TARGETS[type];
  return type === LinkType.CONVERSATION && isOn(screen, param, id);
}

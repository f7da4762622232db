import {
  findFocusedRoute,
  getStateFromPath,
  LinkingContext,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext } from 'react';
import { useMarkRead } from './useInbox';

export const isSameRoute = (wanted, { name, params }) =>
  wanted.name === name &&
  Object.entries(wanted.params ?? {}).every(([key, value]) => params?.[key] === value);

/** `routeOf(message)` is where a message leads, and `open(message)` marks it read and goes there. */
export function useMessageLinks() {
  const navigation = useContext(NavigationContainerRefContext);
  const { config } = useContext(LinkingContext).options;
  const markRead = useMarkRead();

  // The screen may be another role's, or a newer release's.
  function routeOf({ link }) {
    const state = link && getStateFromPath(link, config);
    return state ? findFocusedRoute(state) : { name: 'Inbox' };
  }

  function open(message) {
    if (!message.read) markRead(message.id);
    const route = routeOf(message);
    if (isSameRoute(route, navigation.getCurrentRoute())) return;
    const { name, params } = route;
    navigation.dispatch(
      name in config.screens
        ? StackActions.push(name, params)
        : StackActions.popTo('Tabs', { screen: name, params }),
    );
  }

  return { routeOf, open };
}

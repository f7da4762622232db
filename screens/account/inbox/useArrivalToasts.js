import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { MINUTE } from '#domain/calendar';
import { useIsUncovered, useToast } from '../../../context/OverlayContext';
import { useApis } from '../../../context/PlatformContext';
import { useUnread } from '../../../hooks/useInbox';
import { isSameRoute, useMessageLinks } from '../../../hooks/useMessageLinks';
import { topicOf } from '../../../utils/messageTopics';

const JUST_ARRIVED = 10 * MINUTE;

/** Gives a way to ask which routes have been in view since a recent instant. */
function useRoutesSince() {
  const navigation = useNavigation();
  const { clock } = useApis();
  const left = useRef([]);

  useEffect(() => {
    let route = navigation.getCurrentRoute();
    return navigation.addListener('state', () => {
      const at = clock.now();
      left.current = [...left.current.filter((one) => at - one.at < JUST_ARRIVED), { route, at }];
      route = navigation.getCurrentRoute();
    });
  }, [clock, navigation]);

  return (instant) => [
    ...left.current.filter(({ at }) => at >= instant).map(({ route }) => route),
    navigation.getCurrentRoute(),
  ];
}

/** Toasts what arrives while the app is open, once any other toast, sheet or question has gone. */
export function useArrivalToasts() {
  const navigation = useNavigation();
  const { clock } = useApis();
  const { data: unread, isFetchedAfterMount } = useUnread();
  const { routeOf, open } = useMessageLinks();
  const routesSince = useRoutesSince();
  const uncovered = useIsUncovered();
  const toast = useToast();
  const newestAtLaunch = useRef(null);
  const handled = useRef(new Set());

  const isSaidBy = (route, message) =>
    route.name === 'Inbox' ||
    topicOf(message).saidOn?.includes(route.name) ||
    (message.kind !== 'promo' && isSameRoute(routeOf(message), route));

  const isNews = (message) =>
    message.createdAt > Math.max(newestAtLaunch.current, clock.now() - JUST_ARRIVED) &&
    !handled.current.has(message.id) &&
    !routesSince(message.createdAt).some((route) => isSaidBy(route, message));

  const tell = useEffectEvent((messages) => {
    const [latest, ...more] = messages.filter(isNews);
    messages.forEach(({ id }) => handled.current.add(id));
    if (!latest) return;
    const onPress = () => (more.length ? navigation.navigate('Inbox') : open(latest));
    const message = more.length ? `${latest.title}, and more news` : latest.title;
    toast({ tone: 'info', message, action: { label: 'View', onPress } });
  });

  useEffect(() => {
    if (!unread || !isFetchedAfterMount) return;
    newestAtLaunch.current ??= unread[0]?.createdAt ?? 0;
    if (uncovered) tell(unread);
  }, [isFetchedAfterMount, uncovered, unread]);
}

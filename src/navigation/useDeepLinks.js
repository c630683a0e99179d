import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { shallowEqual } from 'react-redux';
import { isAppLink, parseDeepLink } from './deepLinks';

function openRoute(navigationRef, route) {
  if (!route) {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    return;
  }
  const { name, params } = navigationRef.getCurrentRoute();
  if (name !== route.name || !shallowEqual(params, route.params)) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}

/**
 * Opens `zebulab://` links. While `role` is null the latest link is kept, since
 * React Navigation's own linking drops a link to a route that is not mounted.
 */
export function useDeepLinks(navigationRef, role) {
  const [pendingUrl, setPendingUrl] = useState(null);

  useEffect(() => {
    function handleLink({ url }) {
      if (isAppLink(url)) {
        setPendingUrl(url);
      }
    }
    async function readInitialLink() {
      handleLink({ url: await Linking.getInitialURL() });
    }

    readInitialLink();
    const subscription = Linking.addEventListener('url', handleLink);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (pendingUrl && role) {
      setPendingUrl(null);
      openRoute(navigationRef, parseDeepLink(pendingUrl, role));
    }
  }, [navigationRef, pendingUrl, role]);
}

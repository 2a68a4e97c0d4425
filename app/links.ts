import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Audience } from '@/domain/user';
import type { Route } from '@/services/navigation';
import { onSignOut } from '@/services/session/session';

import { openTo, routes } from './routes';
import { tabRoutes } from './tab-routes';

// Whoever signs in next starts on their first tab, not where the last person left.
if (Platform.OS === 'web') onSignOut(() => history.replaceState(null, '', '/'));

/** A link to a screen that the user may not open matches nothing, and lands on their first tab. */
export function linksFor(audience: Audience): LinkingOptions<ReactNavigation.RootParamList> {
  const paths = (table: Partial<Record<string, Route>>): Record<string, string> =>
    Object.fromEntries(openTo(audience, table).map(([name, route]) => [name, route.path]));
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: paths(tabRoutes) }, ...paths(routes) },
    },
  };
}

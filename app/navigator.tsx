import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { OverlayHost } from '@/components/overlays/overlay-host';
import { closeOverlays } from '@/components/overlays/overlay-stack';
import { usePalette } from '@/components/theme';
import { audienceOf } from '@/domain/user';
import { NotificationCentre } from '@/features/inbox/notification-centre';
import { navigationRef } from '@/services/navigation';
import { useProfile } from '@/services/session/profile';

import { linksFor } from './links';
import { openTo, routes } from './routes';
import { screenLayout } from './screen-layout';
import { TabBar } from './tab-bar';
import { tabRoutes } from './tab-routes';

const Stack = createNativeStackNavigator<ParamListBase>();
const Tab = createBottomTabNavigator<ParamListBase>();

const shared = {
  screenLayout,
  screenOptions: { headerShown: false },
  screenListeners: { blur: closeOverlays },
};

function Tabs(): ReactElement {
  return (
    <Tab.Navigator {...shared} backBehavior="history" tabBar={(props) => <TabBar {...props} />}>
      {openTo(audienceOf(useProfile()), tabRoutes).map(([name, route]) => (
        <Tab.Screen key={name} name={name} getComponent={route.screen} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const audience = audienceOf(useProfile());
  const { page } = usePalette();
  const linking = useMemo(() => linksFor(audience), [audience]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  return (
    <NavigationContainer
      key={audience}
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator {...shared}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {openTo(audience, routes).map(([name, route]) => (
            <Stack.Screen key={name} name={name} getComponent={route.screen} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
      <NotificationCentre />
    </NavigationContainer>
  );
}

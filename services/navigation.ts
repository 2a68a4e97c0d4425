import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp,
  useRoute,
} from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { Audience } from '@/domain/user';

export type TabParams = {
  Home: undefined;
  Calendar: { view?: 'week' | 'timetable' | 'requests' } | undefined;
  Programs: { view?: 'studio' | 'mine' } | undefined;
  Nutrition: { view?: 'today' | 'recipes' } | undefined;
  Membership: undefined;
  Registration: undefined;
  Schedule: undefined;
  Requests: undefined;
  Today: undefined;
  Members: undefined;
  Content: undefined;
  Settings: undefined;
};

/** The screens above the tabs. Each feature's `routes.ts` adds its own to this interface. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}

export interface Route {
  /** Its link, such as `classes/:classId`. Parameters are strings. */
  path: string;
  access: readonly Audience[];
  /** A function, so that the screen's code is not run before it is opened. */
  screen: () => ComponentType;
}

export type Routes = Partial<Record<keyof ScreenParams, Route>>;

/** For code outside any screen, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef();

type AllParams = { [Name in keyof ScreenParams]: ScreenParams[Name] } & TabParams;

export function useParams<Name extends keyof AllParams>(): AllParams[Name] {
  return useRoute<RouteProp<AllParams, Name>>().params as AllParams[Name];
}

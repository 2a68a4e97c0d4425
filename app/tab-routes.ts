import {
  mdiAccountCircle,
  mdiAccountGroup,
  mdiBookOpenPageVariant,
  mdiCalendarMonth,
  mdiCog,
  mdiFileSign,
  mdiHome,
  mdiInbox,
  mdiMeditation,
  mdiSilverwareForkKnife,
  mdiViewDashboard,
} from '@mdi/js';

import type { IconPath } from '@/components/primitives/icon';
import { ADMINS, ALL_MEMBERS, MEMBERS, STAFF } from '@/domain/user';
import { CalendarScreen } from '@/features/booking/calendar-screen';
import { HomeScreen } from '@/features/home/home-screen';
import { MembersScreen } from '@/features/members/members-screen';
import { MembershipScreen } from '@/features/membership/membership-screen';
import { NutritionScreen } from '@/features/nutrition/nutrition-screen';
import { ProgramsScreen } from '@/features/programs/programs-screen';
import { RegistrationScreen } from '@/features/registration/registration-screen';
import { RequestsScreen } from '@/features/schedule/requests-screen';
import { ScheduleScreen } from '@/features/schedule/schedule-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { ContentScreen } from '@/features/studio/content-screen';
import { TodayScreen } from '@/features/studio/today-screen';
import type { Route, TabParams } from '@/services/navigation';

/** In the order shown. The first that a user may open is where they start. */
export const tabRoutes: Record<keyof TabParams, Route & { icon: IconPath }> = {
  Home: { path: '', access: MEMBERS, icon: mdiHome, screen: () => HomeScreen },
  Calendar: {
    path: 'calendar',
    access: MEMBERS,
    icon: mdiCalendarMonth,
    screen: () => CalendarScreen,
  },
  Programs: {
    path: 'programs',
    access: MEMBERS,
    icon: mdiMeditation,
    screen: () => ProgramsScreen,
  },
  Nutrition: {
    path: 'nutrition',
    access: MEMBERS,
    icon: mdiSilverwareForkKnife,
    screen: () => NutritionScreen,
  },
  Registration: {
    path: 'registration',
    access: ['unregistered'],
    icon: mdiFileSign,
    screen: () => RegistrationScreen,
  },
  Membership: {
    path: 'membership',
    access: ALL_MEMBERS,
    icon: mdiAccountCircle,
    screen: () => MembershipScreen,
  },
  Today: { path: 'today', access: ADMINS, icon: mdiViewDashboard, screen: () => TodayScreen },
  Members: { path: 'members', access: ADMINS, icon: mdiAccountGroup, screen: () => MembersScreen },
  Schedule: {
    path: 'schedule',
    access: STAFF,
    icon: mdiCalendarMonth,
    screen: () => ScheduleScreen,
  },
  Requests: {
    path: 'requests',
    access: ['instructor'],
    icon: mdiInbox,
    screen: () => RequestsScreen,
  },
  Content: {
    path: 'content',
    access: ADMINS,
    icon: mdiBookOpenPageVariant,
    screen: () => ContentScreen,
  },
  Settings: {
    path: 'settings',
    access: [...STAFF, 'unregistered'],
    icon: mdiCog,
    screen: () => SettingsScreen,
  },
};

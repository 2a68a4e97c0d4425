import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { combineLive } from '@/services/live/live';

import { Greeting } from './greeting';
import { NextClassCard } from './next-class-card';
import { SessionsTile, SessionsWarning } from './sessions-summary';
import { StudioContact } from '../booking/studio-contact';
import { StudioTimeNote } from '../booking/studio-time-note';
import { useActivePackages, useUpcomingBookings } from '../booking/use-bookings';
import { BellButton } from '../inbox/bell-button';
import { LatestNewsCard } from '../news/latest-news-card';
import { NutritionTiles } from '../nutrition/nutrition-tiles';
import { RecipeOfTheDay } from '../recipes/recipe-of-the-day';

export function HomeScreen(): ReactElement {
  const live = combineLive({ bookings: useUpcomingBookings(), packages: useActivePackages() });
  return (
    <Screen title={<Greeting />} actions={<BellButton />}>
      <Loaded live={live} skeleton={[192, 122]}>
        {({ bookings, packages }) => (
          <>
            <NextClassCard bookings={bookings} />
            <StudioTimeNote />
            <SessionsWarning packages={packages} />
            <View className="flex-row gap-2.5">
              <SessionsTile packages={packages} />
              <NutritionTiles />
            </View>
          </>
        )}
      </Loaded>
      <LatestNewsCard />
      <RecipeOfTheDay />
      <StudioContact />
    </Screen>
  );
}

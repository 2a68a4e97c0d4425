import { STUDIO_INFO_ID } from '@/domain/studio/records';
import { combineLive, type Live, mapLive } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';

export interface SetUp {
  done: Record<'details' | 'instructor' | 'class' | 'member' | 'package', boolean>;
  firstMemberId: string | undefined;
}

/** How far a new studio has come, from one document of each kind. */
export function useSetUp(): Live<SetUp> {
  const samples = combineLive({
    info: useRecord('studioInfo', STUDIO_INFO_ID),
    instructors: useCollection('instructors', { where: [['active', '==', true]], limit: 1 }),
    classes: useCollection('classSessions', { limit: 1 }),
    members: useCollection('users', { where: [['role', '==', 'member']], limit: 1 }),
    packages: useCollection('packages', { limit: 1 }),
  });
  return mapLive(samples, ({ info, instructors, classes, members, packages }) => ({
    done: {
      details: info !== null,
      instructor: instructors.length > 0,
      class: classes.length > 0,
      member: members.length > 0,
      package: packages.length > 0,
    },
    firstMemberId: members[0]?.id,
  }));
}

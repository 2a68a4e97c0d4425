import type { z } from 'zod';

import type { classDetailsSchema } from '@/domain/booking/contracts';
import type { ClassSession } from '@/domain/booking/records';
import { studioDate, studioTime } from '@/domain/time/studio-time';
import { i18n } from '@/localization/i18n';

/** A class as its editor holds it. The server ignores the title of a private session. */
export function detailsOf({
  title,
  type,
  instructorId,
  startsAt,
  durationMin,
  capacity,
}: ClassSession): z.input<typeof classDetailsSchema> {
  return {
    title: title || i18n.t('booking:privateSession'),
    type,
    instructorId,
    date: studioDate(startsAt),
    time: studioTime(startsAt),
    durationMin,
    capacity,
  };
}

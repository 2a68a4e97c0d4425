import { mdiPoll } from '@mdi/js';
import type { ReactElement } from 'react';

import { Row, type RowProps } from '@/components/patterns/rows';
import { useCramped } from '@/components/patterns/screen';
import type { Survey } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { useFormat } from '@/localization/use-format';
import { useNow } from '@/services/clock';

import { useNewsDates } from './use-news-dates';

export function SurveyRow({
  survey,
  ...row
}: { survey: Survey } & Pick<RowProps, 'badge' | 'onPress'>): ReactElement {
  const format = useFormat();
  const dates = useNewsDates();
  const now = useNow();
  const roomForIcon = !useCramped();
  return (
    <Row
      {...row}
      icon={roomForIcon ? mdiPoll : undefined}
      tone={isOpen(survey, now) ? 'water' : 'muted'}
      title={format.content(survey.title)}
      subtitle={dates.closing(survey)}
    />
  );
}

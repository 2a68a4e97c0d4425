import { mdiAccountPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { useStudioToday } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';

import { ClassForm } from './class-form';
import { useInstructors } from '../../booking/use-timetable';

export function ClassEditorScreen(): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { navigate } = useNavigation();
  const today = useStudioToday();
  const { classId, date = today } = useParams<'ClassEditor'>() ?? {};
  const live = combineLive({
    session: useRecord('classSessions', classId),
    instructors: useInstructors(),
  });
  const title = t(classId ? 'roster.edit' : 'editor.newTitle');
  const isGone = classId !== undefined && !live.data?.session;

  if (live.data?.instructors.length && !isGone)
    return <ClassForm {...live.data} title={title} date={date < today ? today : date} />;
  return (
    <Screen title={title}>
      <Loaded live={live}>
        {() =>
          isGone ? (
            <Gone />
          ) : (
            <EmptyState
              icon={mdiAccountPlus}
              title={t('editor.noInstructors')}
              hint={t('editor.noInstructorsHint')}
              action={{
                label: t('common:tabs.Members'),
                onPress: () => navigate('Tabs', { screen: 'Members' }, { pop: true }),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

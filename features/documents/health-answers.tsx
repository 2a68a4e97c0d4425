import { mdiHeartPulse } from '@mdi/js';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { Loaded } from '@/components/patterns/loaded';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Badge } from '@/components/primitives/badge';
import { Text } from '@/components/primitives/text';
import type { FormSubmission } from '@/domain/account/records';
import { useFormat } from '@/localization/use-format';
import { useRecord } from '@/services/live/use-live';

function Answers({ questions, answers, signedAt }: FormSubmission): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const yesFirst = sortBy(questions, ({ id }) => !answers[id]?.yes);
  return (
    <RowGroup caption={t('documents.signedOn', { date: format.dateTime(signedAt, 'long') })}>
      {yesFirst.map(({ id, text }) => {
        const { yes = false, note = '' } = answers[id] ?? {};
        return (
          <View key={id} className="gap-1.5 py-3">
            <View className="flex-row items-center gap-3">
              <Text
                variant={yes ? 'strong' : 'body'}
                color={yes ? 'ink' : 'muted'}
                className="flex-1"
              >
                {format.content(text)}
              </Text>
              <Badge label={t(yes ? 'common:yes' : 'common:no')} tone={yes ? 'clay' : 'muted'} />
            </View>
            {note ? <Text>{note}</Text> : null}
          </View>
        );
      })}
    </RowGroup>
  );
}

export function HealthAnswersRow({ submissionId }: { submissionId: string }): ReactElement {
  const { t } = useTranslation('account');
  const [open, setOpen] = useState(false);
  const live = useRecord('formSubmissions', submissionId);
  const count = Object.values(live.data?.answers ?? {}).filter(({ yes }) => yes).length;
  const summary = count > 0 ? t('documents.yesCount', { count }) : t('documents.allNo');
  return (
    <>
      <Row
        icon={mdiHeartPulse}
        tone={count > 0 ? 'clay' : 'brand'}
        title={t('documents.answers')}
        subtitle={live.data ? summary : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('documents.answers')} onClose={() => setOpen(false)}>
          <Loaded live={live}>{(submission) => submission && <Answers {...submission} />}</Loaded>
        </Sheet>
      )}
    </>
  );
}

import { mdiLockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalizedField } from '@/components/forms/localized-field';
import { MomentField } from '@/components/forms/moment-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { useCramped } from '@/components/patterns/screen';
import { blankSurvey, draftOf, newSurveySchema, surveySchema } from '@/domain/news/drafts';
import type { Survey } from '@/domain/news/records';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { useNewId } from '@/services/ids';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { PublicationEditor, WithSaved } from './publication-editor';
import { QuestionsEditor } from './questions-editor';

function LockedQuestions({ questions }: Pick<Survey, 'questions'>): ReactElement {
  const { t } = useTranslation('news');
  const format = useFormat();
  return (
    <>
      <Notice tone="amber" icon={mdiLockOutline} message={t('surveyEditor.locked')} />
      <RowGroup>
        {questions.map(({ id, text, kind }) => (
          <Row key={id} title={format.content(text)} subtitle={t(`surveyEditor.kinds.${kind}`)} />
        ))}
      </RowGroup>
    </>
  );
}

function SurveyEditor({ saved }: { saved?: Survey }): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const cramped = useCramped();
  const today = useStudioToday();
  const newId = useNewId();
  const form = useSchemaForm({
    schema: saved ? surveySchema : newSurveySchema,
    defaults: saved ? draftOf(saved) : blankSurvey(newId, today),
    async onSubmit(draft) {
      await callServer('saveSurvey', draft);
      navigation.goBack();
      showToast(t(saved ? 'common:saved' : 'manage.published'));
    },
  });
  const { control } = form;
  const half = cramped ? '' : 'flex-1';
  return (
    <PublicationEditor kind="survey" saved={saved} form={form}>
      <LocalizedField control={control} name="title" label={t('manage.title')} />
      <View className={cramped ? 'gap-3' : 'flex-row gap-3'}>
        <MomentField
          control={control}
          name="closingDate"
          label={t('surveyEditor.closingDate')}
          mode="date"
          min={today}
          className={half}
        />
        <MomentField
          control={control}
          name="closingTime"
          label={t('surveyEditor.closingTime')}
          mode="time"
          className={half}
        />
      </View>
      {saved?.locked ? (
        <LockedQuestions questions={saved.questions} />
      ) : (
        <QuestionsEditor control={control} />
      )}
    </PublicationEditor>
  );
}

export function SurveyEditorScreen(): ReactElement {
  const { t } = useTranslation('news');
  const id = useParams<'SurveyEditor'>()?.surveyId;
  const live = useRecord('surveys', id);
  if (!id) return <SurveyEditor />;
  return (
    <WithSaved key={id} title={t('surveyEditor.edit')} live={live}>
      {/* A first response during the edit makes changed questions unsavable, so the form starts over. */}
      {(saved) => <SurveyEditor key={String(saved.locked)} saved={saved} />}
    </WithSaved>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShowMore } from '@/components/patterns/show-more';
import { ProgressBar } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import type { SurveyTally } from '@/domain/news/contracts';
import type { Question, SurveyResponse } from '@/domain/news/records';
import { choiceKey } from '@/domain/news/surveys';
import { useFormat } from '@/localization/use-format';
import type { Pages } from '@/services/live/use-pages';

import { WrittenAnswer } from '../survey-parts';

/** Each option's share of those who answered. The most chosen stands out. */
export function VoteBars({
  question,
  tally,
}: {
  question: Question;
  tally: SurveyTally;
}): ReactElement {
  const { t } = useTranslation('news');
  const format = useFormat();
  const bars = question.options.map((option, position) => ({
    label: format.content(option),
    votes: tally.votes[choiceKey(question.id, position)] ?? 0,
  }));
  const most = Math.max(...bars.map(({ votes }) => votes));
  return (
    <View className="gap-3.5 py-1">
      {bars.map(({ label, votes }) => (
        <View key={label} accessible className="gap-1.5">
          <View className="flex-row items-end gap-3">
            <Text variant={votes === most ? 'strong' : 'body'} className="flex-1">
              {label}
            </Text>
            <Text variant="label" color={votes === most ? 'brand' : 'muted'}>
              {t('results.share', {
                percent: Math.round((100 * votes) / tally.responses),
                votes: format.number(votes),
              })}
            </Text>
          </View>
          <ProgressBar
            value={votes}
            total={tally.responses}
            tone={votes === most ? 'brand' : 'muted'}
          />
        </View>
      ))}
    </View>
  );
}

export function WrittenAnswers({
  question,
  responses,
}: {
  question: Question;
  responses: Pages<SurveyResponse>;
}): ReactElement {
  const { t } = useTranslation('news');
  const written = (responses.data ?? []).filter(({ answers }) => answers[question.id]);
  return (
    <>
      {written.map(({ id, answers, memberName }) => (
        <WrittenAnswer key={id} text={String(answers[question.id])} author={memberName} />
      ))}
      {written.length === 0 && !responses.hasMore && (
        <Text color="muted">{t('results.noText')}</Text>
      )}
      <ShowMore pages={responses} label={t('results.earlier')} />
    </>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/patterns/hero';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import type { Question, Survey } from '@/domain/news/records';
import { useFormat } from '@/localization/use-format';

interface SurveyHeroProps {
  survey: Survey;
  status: string;
  detail: string;
}

export function SurveyHero({
  survey,
  status,
  detail,
  children,
}: PropsWithChildren<SurveyHeroProps>): ReactElement {
  const format = useFormat();
  return (
    <Hero>
      <View className="self-start rounded-full bg-hero-shade px-2.5 py-1">
        <Text variant="micro" color="on-hero">
          {status}
        </Text>
      </View>
      <View className="gap-1">
        <Text variant="figure" color="on-hero" role="heading">
          {format.content(survey.title)}
        </Text>
        <Text color="on-hero">{detail}</Text>
      </View>
      {children}
    </Hero>
  );
}

interface QuestionCardProps {
  survey: Survey;
  question: Question;
  instruction?: string;
}

export function QuestionCard({
  survey: { questions },
  question,
  instruction,
  children,
}: PropsWithChildren<QuestionCardProps>): ReactElement {
  const { t } = useTranslation('news');
  const format = useFormat();
  const position = t('survey.position', {
    position: questions.indexOf(question) + 1,
    count: questions.length,
  });
  return (
    <Card className="gap-2">
      <View className="gap-1">
        <Text variant="caption" color="muted">
          {instruction ? `${position} · ${instruction}` : position}
        </Text>
        <Text variant="heading" role="heading">
          {format.content(question.text)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function WrittenAnswer({ text, author }: { text: string; author?: string }): ReactElement {
  return (
    <View className="gap-1 rounded-2xl bg-muted-tint px-3.5 py-3">
      <Text selectable>{text}</Text>
      {author ? (
        <Text variant="caption" color="muted">
          {author}
        </Text>
      ) : null}
    </View>
  );
}

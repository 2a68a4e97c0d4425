import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/primitives/check-row';
import type { Question } from '@/domain/news/records';
import { useFormat } from '@/localization/use-format';

interface ChoiceListProps {
  question: Question;
  chosen: number[];
  /** Without it, the list is read-only. */
  onChange?: (chosen: number[]) => void;
}

export function ChoiceList({ question, chosen, onChange }: ChoiceListProps): ReactElement {
  const format = useFormat();
  const single = question.kind === 'single';
  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label={format.content(question.text)}>
      {question.options.map((option, position) => (
        <CheckRow
          key={position}
          role={single ? 'radio' : 'checkbox'}
          label={format.content(option)}
          checked={chosen.includes(position)}
          disabled={!onChange}
          onChange={() => onChange?.(single ? [position] : xor(chosen, [position]))}
        />
      ))}
    </View>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Text } from '@/components/primitives/text';
import { useAction } from '@/components/use-action';
import { mapLive } from '@/services/live/live';

import { InstructorPicker } from '../booking/instructor-picker';
import { useInstructors } from '../booking/use-timetable';

interface SuccessorSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  currentId: string;
  onChoose: (instructorId: string) => Promise<unknown>;
  onClose: () => void;
}

/** Picks who teaches in another instructor's place. */
export function SuccessorSheet({
  title,
  message,
  confirmLabel,
  currentId,
  onChoose,
  onClose,
}: SuccessorSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const others = mapLive(useInstructors(), (all) => all.filter(({ id }) => id !== currentId));
  const [chosenId, setChosenId] = useState('');
  const { run, busy, error } = useAction(() => onChoose(chosenId).then(onClose), 'inPlace');
  return (
    <FormSheet
      title={title}
      form={{ submit: run, busy, error, dirty: false }}
      button={{ label: confirmLabel, disabled: !chosenId }}
      onClose={onClose}
    >
      <Text color="muted">{message}</Text>
      <Loaded live={others} skeleton={[58]}>
        {(instructors) =>
          instructors.length > 0 ? (
            <InstructorPicker
              instructors={instructors}
              selectedId={chosenId}
              onSelect={setChosenId}
            />
          ) : (
            <Notice tone="amber" message={t('handOver.nobody')} />
          )
        }
      </Loaded>
    </FormSheet>
  );
}

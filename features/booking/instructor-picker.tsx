import type { ReactElement } from 'react';

import { ChipRow } from '@/components/patterns/chip-row';
import { Avatar } from '@/components/primitives/avatar';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { Instructor } from '@/domain/booking/records';

interface InstructorPickerProps {
  instructors: readonly Instructor[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function InstructorPicker({
  instructors,
  selectedId,
  onSelect,
}: InstructorPickerProps): ReactElement {
  return (
    <ChipRow>
      {instructors.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          label={name}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          className={`max-w-56 flex-row items-center gap-2.5 rounded-card border-2 bg-card py-2 pl-2.5 pr-4 ${id === selectedId ? 'border-brand' : 'border-line'}`}
        >
          <Avatar name={name} size={38} />
          <Text variant="label" numberOfLines={2} className="shrink">
            {name}
          </Text>
        </Touchable>
      ))}
    </ChipRow>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/patterns/chip-row';
import { Chip } from '@/components/primitives/chip';
import { CLASS_TYPES, type ClassFacts } from '@/domain/booking/records';

import { useInstructors } from './use-timetable';

export type ClassFilter = Partial<Pick<ClassFacts, 'type' | 'instructorId'>>;

export function matchesFilter(facts: ClassFacts, { type, instructorId }: ClassFilter): boolean {
  return (!type || facts.type === type) && (!instructorId || facts.instructorId === instructorId);
}

export function ClassFilters({
  filter,
  onChange,
}: {
  filter: ClassFilter;
  onChange: (filter: ClassFilter) => void;
}): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const instructors = useInstructors().data ?? [];
  const chip = (field: keyof ClassFilter, value: string, label: string): ReactElement => (
    <Chip
      key={value}
      role="checkbox"
      label={label}
      selected={filter[field] === value}
      onPress={() => onChange({ ...filter, [field]: filter[field] === value ? undefined : value })}
    />
  );
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('common:all')}
        selected={!filter.type && !filter.instructorId}
        onPress={() => onChange({})}
      />
      {CLASS_TYPES.map((type) => chip('type', type, t(`types.${type}`)))}
      {instructors.map(({ id, name }) => chip('instructorId', id, name))}
    </ChipRow>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundFieldProps } from '@/components/forms/field';
import { MomentField } from '@/components/forms/moment-field';
import { NumberField } from '@/components/forms/number-field';
import { TextField } from '@/components/forms/text-field';
import type { PackageTerms } from '@/domain/studio/packages';

import { FieldPair } from './field-pair';

/** A package's name, sessions and dates. A child field stands beside the sessions. */
export function TermsFields<Values extends PackageTerms>({
  control,
  children,
}: PropsWithChildren<{ control: Control<Values> }>): ReactElement {
  const { t } = useTranslation('studio');
  const bind = (name: keyof PackageTerms): BoundFieldProps<Values> => ({
    control,
    name: name as FieldPath<Values>,
    label: t(`package.fields.${name}`),
  });
  const sessions = <NumberField {...bind('totalSessions')} whole />;

  return (
    <>
      <TextField {...bind('name')} placeholder={t('package.nameExample')} />
      {children ? (
        <FieldPair>
          {sessions}
          {children}
        </FieldPair>
      ) : (
        sessions
      )}
      <FieldPair>
        <MomentField {...bind('startDate')} mode="date" />
        <MomentField {...bind('endDate')} mode="date" />
      </FieldPair>
    </>
  );
}

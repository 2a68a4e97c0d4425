import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type SchemaForm, useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import type { FormTemplates, FormType } from '@/domain/account/records';
import {
  type Registration,
  type RegistrationDraft,
  registrationSchema,
} from '@/domain/account/registration';
import { formsToSign, versionsOf } from '@/domain/account/templates';
import { displayPhone } from '@/domain/input/phone';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

const FIELDS_OF_STEP = {
  details: ['name', 'birthDate', 'phone'],
  health: ['answers'],
  agreement: [],
  privacy: ['consentGiven'],
  signature: ['signature'],
} satisfies Record<string, (keyof RegistrationDraft)[]>;

export type StepName = keyof typeof FIELDS_OF_STEP;

export interface RegistrationFlow {
  form: SchemaForm<RegistrationDraft, Registration>;
  templates: FormTemplates;
  toSign: FormType[];
  steps: StepName[];
  index: number;
  /** The studio published a new text after the member had read past it. */
  interrupted: boolean;
  back: () => void;
  next: () => Promise<void>;
}

/** One form behind all the steps, held in memory only: health answers never reach the device. */
export function useRegistration(templates: FormTemplates): RegistrationFlow {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const profile = useProfile();
  const versions = versionsOf(templates);
  const toSign = formsToSign(profile, templates);
  const steps: StepName[] = ['details', ...toSign, 'privacy', 'signature'];

  const form = useSchemaForm({
    schema: registrationSchema(
      toSign.flatMap((type) => templates[type].questions),
      useStudioToday(),
    ),
    defaults: {
      name: profile.name,
      birthDate: profile.birthDate ?? '',
      phone: displayPhone(profile.phone),
      answers: {},
      consentGiven: false,
      signature: '',
    },
    async onSubmit(registration) {
      await callServer('signForms', { registration, versions, language });
      showToast(t('registration.signed'));
    },
  });

  // The form library checks a marked field again only after a submit, and Next is not one.
  const { subscribe, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const field = name as FieldPath<RegistrationDraft> | undefined;
          if (field && getFieldState(field).invalid) void trigger(field);
        },
      }),
    [subscribe, getFieldState, trigger],
  );

  const [reached, setReached] = useState({ index: 0, versions });
  const changed = !isEqual(reached.versions, versions);
  const index = changed ? Math.min(reached.index, 1) : reached.index;
  const goTo = (target: number): void => {
    if (changed) form.setValue('consentGiven', false);
    setReached({ index: target, versions });
  };

  return {
    form,
    templates,
    toSign,
    steps,
    index,
    interrupted: changed && index > 0,
    back: () => goTo(index - 1),
    async next() {
      const fields = FIELDS_OF_STEP[steps[index] ?? 'signature'];
      if (await trigger(fields, { shouldFocus: true })) goTo(index + 1);
    },
  };
}

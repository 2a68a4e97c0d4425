import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Submission } from './use-schema-form';
import { confirmDiscard } from '../overlays/dialog';
import { Sheet, type SheetProps } from '../overlays/sheet';
import { Notice } from '../patterns/notice';
import { Screen, type ScreenProps } from '../patterns/screen';
import { Button, type ButtonProps } from '../primitives/button';

interface FormProps {
  form: Submission;
  /** Changes to the main button, which is "Save" by default. */
  button?: Partial<ButtonProps>;
}

function SubmitBar({ form, button }: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="danger" message={form.error} />
      <Button label={t('save')} busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}

/** Asks before Back drops edits. Leaving from inside the submit itself is no loss. */
export function useDiscardGuard({ dirty, busy }: Pick<Submission, 'dirty' | 'busy'>): void {
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data }) => {
    if (busy || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}

export function FormScreen({
  form,
  button,
  ...screen
}: PropsWithChildren<FormProps & Omit<ScreenProps, 'footer'>>): ReactElement {
  useDiscardGuard(form);
  return <Screen {...screen} footer={<SubmitBar form={form} button={button} />} />;
}

export function FormSheet({
  form,
  button,
  ...sheet
}: PropsWithChildren<FormProps & Omit<SheetProps, 'footer'>>): ReactElement {
  return <Sheet dirty={form.dirty} {...sheet} footer={<SubmitBar form={form} button={button} />} />;
}

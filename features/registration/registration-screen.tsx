import { mdiArrowRight, mdiCheck } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { onBackKey } from '@/components/overlays/back-key';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Screen } from '@/components/patterns/screen';
import { ScrollArea } from '@/components/patterns/scroll-area';
import { Button } from '@/components/primitives/button';
import { ProgressBar } from '@/components/primitives/progress';
import type { FormTemplates } from '@/domain/account/records';
import { errorText } from '@/localization/error-text';

import { DetailsStep } from './details-step';
import { HealthStep } from './health-step';
import { AgreementStep, PrivacyStep } from './reading-steps';
import { SignatureStep, type SignatureStepProps } from './signature-step';
import { type RegistrationFlow, type StepName, useRegistration } from './use-registration';
import { useFormTemplates } from '../form-templates/use-form-templates';

const STEP_VIEWS: Record<StepName, ComponentType<SignatureStepProps>> = {
  details: DetailsStep,
  health: HealthStep,
  agreement: AgreementStep,
  privacy: PrivacyStep,
  signature: SignatureStep,
};

function StepBars({ steps, index }: RegistrationFlow): ReactElement {
  return (
    <View className="flex-row gap-1">
      {steps.map((step, position) => (
        <View key={step} className="flex-1">
          <ProgressBar value={position <= index ? 1 : 0} total={1} />
        </View>
      ))}
    </View>
  );
}

function StepButtons({ form, steps, index, back, next }: RegistrationFlow): ReactElement {
  const { t } = useTranslation();
  const last = index === steps.length - 1;
  const main = last
    ? { label: t('confirm'), icon: mdiCheck, busy: form.busy, onPress: form.submit }
    : { label: t('next'), trailingIcon: mdiArrowRight, onPress: next };
  return (
    <>
      {last && <Notice tone="danger" message={form.error} />}
      <View className="flex-row gap-2.5">
        {index > 0 && (
          <Button
            variant="soft"
            label={t('back')}
            disabled={form.busy}
            onPress={back}
            className="flex-1"
          />
        )}
        <Button {...main} className="flex-[2]" />
      </View>
    </>
  );
}

function Steps({ templates }: { templates: FormTemplates }): ReactElement {
  const { t } = useTranslation('account');
  const flow = useRegistration(templates);
  const [drawing, setDrawing] = useState(false);
  const step = flow.steps[flow.index] ?? 'signature';
  const StepView = STEP_VIEWS[step];

  const takesBackKey = useIsFocused() && flow.index > 0;
  const back = useEffectEvent(flow.back);
  useEffect(() => (takesBackKey ? onBackKey(() => back()) : undefined), [takesBackKey]);

  return (
    <Screen
      title={t(`registration.steps.${step}`)}
      subtitle={t('registration.step', { step: flow.index + 1, total: flow.steps.length })}
      pinned={<StepBars {...flow} />}
      footer={<StepButtons {...flow} />}
      scroll={false}
    >
      <ScrollArea key={step} locked={drawing && step === 'signature'}>
        {flow.interrupted && <Notice tone="amber" message={errorText({ code: 'formsChanged' })} />}
        <StepView {...flow} onDrawing={setDrawing} />
      </ScrollArea>
    </Screen>
  );
}

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const templates = useFormTemplates();
  if (templates.data) return <Steps templates={templates.data} />;
  return (
    <Screen title={t('tabs.Registration')}>
      <Loaded live={templates} skeleton={[120, 52, 52, 52]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

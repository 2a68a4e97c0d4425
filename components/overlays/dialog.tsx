import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';

import { GUTTER } from '@/constants/tokens';
import { i18n } from '@/localization/i18n';

import { Overlay } from './overlay';
import { ScrollArea } from '../patterns/scroll-area';
import { Button } from '../primitives/button';
import { SlideInView } from '../primitives/slide-in-view';
import { Text } from '../primitives/text';

interface Question {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useDialog = create<{ asked?: Question & { answer: (confirmed: boolean) => void } }>(
  () => ({}),
);

export function useIsAsking(): boolean {
  return useDialog(({ asked }) => asked !== undefined);
}

function cancelPendingDialog(): void {
  useDialog.getState().asked?.answer(false);
}

/** Opens a dialog for `question`, and resolves to true if the user confirms. */
export function confirm(question: Question): Promise<boolean> {
  cancelPendingDialog();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialog.setState({ asked: undefined });
      resolve(confirmed);
    };
    useDialog.setState({ asked: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keep'),
    destructive: true,
  });
}

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const asked = useDialog((state) => state.asked);
  // The host unmounts on sign-out, and the next user must not see this user's dialog.
  useEffect(() => cancelPendingDialog, []);
  if (!asked) return null;

  const decline = (): void => asked.answer(false);
  return (
    <Overlay place="center" onDismiss={decline} onClose={decline}>
      <SlideInView distance={16} style={{ margin: GUTTER, flexShrink: 1 }}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={asked.title}
          className="shrink rounded-sheet bg-card pb-5 pt-6"
        >
          <ScrollArea>
            <Text variant="heading" role="heading">
              {asked.title}
            </Text>
            <Text color="muted">{asked.message}</Text>
          </ScrollArea>
          <View className="gap-2 px-5 pt-1">
            <Button
              label={asked.confirmLabel}
              variant={asked.destructive ? 'danger' : 'primary'}
              onPress={() => asked.answer(true)}
            />
            <Button label={asked.cancelLabel ?? t('cancel')} variant="outline" onPress={decline} />
          </View>
        </View>
      </SlideInView>
    </Overlay>
  );
}

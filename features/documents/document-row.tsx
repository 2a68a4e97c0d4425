import { mdiExportVariant, mdiFileDocument, mdiPaperclip, mdiReceiptText } from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Row } from '@/components/patterns/rows';
import { IconButton } from '@/components/primitives/icon-button';
import { usePalette } from '@/components/theme';
import { useAction } from '@/components/use-action';
import type { MemberDocument } from '@/domain/account/records';
import { studioDate } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';

import { deviceFiles } from './device-files';

const LOOKS = {
  form: { icon: mdiFileDocument, tone: 'brand' },
  invoice: { icon: mdiReceiptText, tone: 'clay' },
  other: { icon: mdiPaperclip, tone: 'water' },
} as const;

/** A tap shows the document. Children are further buttons, after Share. */
export function DocumentRow({
  document,
  children,
}: PropsWithChildren<{ document: MemberDocument }>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const palette = usePalette();
  const { form, kind } = document;
  const date = useFormat().date(studioDate(document.createdAt), 'short');
  const title = form ? t(`forms.${form.type}`) : document.title;
  const facts = [
    kind === 'invoice' && t('documents.kinds.invoice'),
    form ? t('documents.signedOn', { date }) : date,
    form && form.version > 1 && t('forms.version', { version: form.version }),
  ];
  const hand = useAction((way: 'view' | 'share') => deviceFiles[way]({ ...document, title }));

  return (
    <Row
      {...LOOKS[kind]}
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => hand.run('view')}
      trailing={
        <View className="-ml-1 -mr-2.5 flex-row">
          {hand.busy ? (
            <View className="h-11 w-11 justify-center">
              <ActivityIndicator aria-label={t('common:loading')} color={palette.muted} />
            </View>
          ) : (
            <IconButton
              plain
              icon={mdiExportVariant}
              color="muted"
              label={t('documents.share', { title })}
              onPress={() => hand.run('share')}
            />
          )}
          {children}
        </View>
      }
    />
  );
}

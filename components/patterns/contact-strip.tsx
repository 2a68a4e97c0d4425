import { mdiInstagram, mdiPhone, mdiWhatsapp } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dialerLink, instagramLink, whatsappLink } from '@/domain/contact-links';
import { displayPhone } from '@/domain/input/phone';
import { openLink } from '@/services/open-link';

import { showToast } from '../overlays/toast';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface ContactStripProps {
  phone?: string;
  whatsapp?: string;
  instagramHandle?: string;
}

const readable = (detail: string): string =>
  detail.startsWith('+') ? displayPhone(detail) : `@${detail}`;

/** A button for each way to reach someone that is filled in. */
export function ContactStrip({
  phone = '',
  whatsapp = '',
  instagramHandle = '',
}: ContactStripProps): ReactElement | null {
  const { t } = useTranslation();
  const channels = [
    { label: t('contact.call'), icon: mdiPhone, detail: phone, link: dialerLink },
    { label: t('contact.whatsapp'), icon: mdiWhatsapp, detail: whatsapp, link: whatsappLink },
    {
      label: t('contact.instagram'),
      icon: mdiInstagram,
      detail: instagramHandle,
      link: instagramLink,
    },
  ].filter(({ detail }) => detail !== '');
  if (channels.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {channels.map(({ label, icon, detail, link }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() =>
            openLink(link(detail)).catch(() =>
              showToast(t('contact.failed', { detail: readable(detail) })),
            )
          }
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full bg-brand-tint px-1.5"
        >
          <Icon icon={icon} size={18} color="brand" />
          <Text variant="label" color="brand">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { Text } from '@/components/primitives/text';
import { FEW_SESSIONS } from '@/domain/booking/sessions';

export function SessionsLeftBadge({ count }: { count: number | undefined }): ReactElement | null {
  const { t } = useTranslation('booking');
  if (count === undefined) return null;
  return (
    <Badge
      label={t('history.left', { count })}
      tone={count > FEW_SESSIONS ? 'brand' : count > 0 ? 'amber' : 'danger'}
    />
  );
}

/** A member at the head of a card, with badges or buttons at the end. */
export function MemberLine({
  name,
  about,
  children,
}: PropsWithChildren<{ name: string; about?: string }>): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {about ? (
          <Text variant="caption" color="muted">
            {about}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

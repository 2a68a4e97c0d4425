import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactStrip } from '@/components/patterns/contact-strip';
import { useCramped } from '@/components/patterns/screen';
import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { displayPhone } from '@/domain/input/phone';
import { displayName } from '@/domain/studio/people';
import { audienceOf, type User } from '@/domain/user';
import { useFormat } from '@/localization/use-format';

export function PersonCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation('studio');
  const format = useFormat();
  const { name, email, phone, birthDate } = person;
  const facts = [
    name && email,
    displayPhone(phone),
    birthDate && t('person.born', { date: format.date(birthDate, 'short') }),
  ];

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={displayName(person)} size={useCramped() ? 48 : 68} />
        <View className="flex-1">
          <Text variant="heading">{displayName(person)}</Text>
          <Text variant="caption" color="muted" selectable>
            {facts.filter(Boolean).join('\n')}
          </Text>
          {audienceOf(person) === 'unregistered' && (
            <Badge
              tone="amber"
              label={t('people.filters.unsigned')}
              className="mt-1.5 self-start"
            />
          )}
        </View>
      </View>
      <ContactStrip phone={phone} whatsapp={phone} />
    </Card>
  );
}

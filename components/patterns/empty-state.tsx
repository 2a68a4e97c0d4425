import { mdiCompassOutline, mdiSpaOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../primitives/button';
import { Icon, type IconPath } from '../primitives/icon';
import { Text } from '../primitives/text';

interface EmptyStateProps {
  icon: IconPath;
  secondIcon?: IconPath;
  title: string;
  hint: string;
  /** Leave it out only where the screen's main button already is that action. */
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  secondIcon = mdiSpaOutline,
  title,
  hint,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="mb-2 h-32 w-32 rounded-full bg-brand-tint">
        <View
          className="absolute left-4 top-5 h-16 w-16 items-center justify-center rounded-card bg-brand"
          style={{ transform: [{ rotate: '-9deg' }] }}
        >
          <Icon icon={icon} size={32} color="on-brand" />
        </View>
        <View
          className="absolute bottom-4 right-3 h-12 w-12 items-center justify-center rounded-2xl border border-line bg-card"
          style={{ transform: [{ rotate: '11deg' }] }}
        >
          <Icon icon={secondIcon} size={24} color="clay" />
        </View>
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-[300px] text-center">
        {hint}
      </Text>
      {action && <Button variant="soft" compact {...action} className="mt-2 min-w-36" />}
    </View>
  );
}

/** For a link to a record that does not exist. */
export function Gone(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon={mdiCompassOutline} title={t('gone.title')} hint={t('gone.hint')} />;
}

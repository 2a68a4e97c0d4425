import { mdiAlertCircle, mdiInformation } from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';

import { Icon, type IconPath } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { usePalette } from '../theme';
import { useScreenReaderAnnouncement } from '../use-screen-reader-announcement';

interface NoticeProps {
  /** With no message there is no notice. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconPath;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({
  message,
  tone = 'muted',
  icon,
  action,
}: NoticeProps): ReactElement | null {
  const palette = usePalette();
  const isError = tone === 'danger';
  useScreenReaderAnnouncement(isError ? message : undefined);
  if (!message) return null;
  return (
    <View
      role={isError ? 'alert' : undefined}
      className="flex-row items-center gap-2.5 rounded-2xl px-3.5"
      style={{ backgroundColor: palette[`${tone}-tint`] }}
    >
      <Icon icon={icon ?? (isError ? mdiAlertCircle : mdiInformation)} size={18} color={tone} />
      <Text variant="caption" color={tone} className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] justify-center"
        >
          <Text variant="label" color={tone} className="text-center underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

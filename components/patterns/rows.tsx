import { mdiChevronRight } from '@mdi/js';
import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Switch, View } from 'react-native';

import type { Tone } from '@/constants/tokens';

import { Badge, type BadgeProps } from '../primitives/badge';
import { Card } from '../primitives/card';
import { Icon, IconDisc, type IconPath } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { usePalette } from '../theme';

/** A card of rows with lines between them, under an optional caption. */
export function RowGroup({
  caption,
  children,
}: PropsWithChildren<{ caption?: string }>): ReactElement {
  return (
    <View className="gap-2">
      {caption ? (
        <Text variant="label" color="muted" role="heading" className="pt-1">
          {caption}
        </Text>
      ) : null}
      <Card flush className="px-4">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-t border-line' : ''}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconPath;
  /** Of the icon; `danger` colours the title too. */
  tone?: Tone;
  /** An avatar or a thumbnail, in place of an icon. */
  leading?: ReactNode;
  value?: string;
  badge?: BadgeProps;
  /** A control of its own, beside the part that `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  badge,
  trailing,
  onPress,
}: RowProps): ReactElement {
  const layout = 'min-h-14 flex-1 flex-row items-center gap-3 py-2.5';
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} size={40} /> : leading}
      <View className="flex-1">
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {badge && <Badge {...badge} />}
      {onPress && !trailing && !badge && <Icon icon={mdiChevronRight} color="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable
          label={[title, subtitle, value, badge?.label].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          className={layout}
        >
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  on: boolean;
  onChange: (on: boolean) => void;
};

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumb = palette['on-hero'];
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={on}
          onValueChange={onChange}
          trackColor={{ false: palette.muted, true: palette.brand }}
          // The browser's switch names the thumb's "on" colour separately.
          {...{ thumbColor: thumb, activeThumbColor: thumb }}
        />
      }
    />
  );
}

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from './touchable';

interface Padding {
  /** No padding, for a picture or rows that run to the edge. */
  flush?: boolean;
}

function surface(flush = false, className = ''): string {
  return `overflow-hidden rounded-card border border-line bg-card ${flush ? '' : 'p-4'} ${className}`;
}

export function Card({ flush, className, ...props }: ViewProps & Padding): ReactElement {
  return <View {...props} className={surface(flush, className)} />;
}

export function TouchableCard({
  flush,
  className,
  ...props
}: TouchableProps & Padding): ReactElement {
  return <Touchable {...props} className={surface(flush, className)} />;
}

import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/primitives/card';
import { usePalette } from '@/components/theme';

/** A card that is outlined in red while what it asks for is missing. */
export function MarkedCard({
  marked,
  children,
}: PropsWithChildren<{ marked: boolean }>): ReactElement {
  const { danger, line } = usePalette();
  return (
    <Card className="gap-3" style={{ borderColor: marked ? danger : line }}>
      {children}
    </Card>
  );
}

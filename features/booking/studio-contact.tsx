import type { ReactElement } from 'react';

import { ContactStrip } from '@/components/patterns/contact-strip';
import { STUDIO_INFO_ID } from '@/domain/studio/records';
import { useRecord } from '@/services/live/use-live';

export function StudioContact(): ReactElement {
  return <ContactStrip {...useRecord('studioInfo', STUDIO_INFO_ID).data} />;
}

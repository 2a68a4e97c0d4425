import { Refusal } from '@/domain/refusal';

import type { Prepared } from './prepared';

export function preparePdf(bytes: Buffer): Prepared {
  const isWhole =
    bytes.subarray(0, 1024).includes('%PDF-') && bytes.subarray(-4096).includes('%%EOF');
  if (!isWhole) throw new Refusal('pdfUnreadable');
  return { full: { contentType: 'application/pdf', bytes } };
}

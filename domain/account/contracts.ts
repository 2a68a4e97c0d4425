import { z } from 'zod';

import { FILE_KINDS, UPLOADED_KINDS } from './records';
import { templateIdSchema, templateSchema } from './templates';
import { command, returning } from '../contract';
import { idSchema, languageSchema } from '../input/schemas';
import { tidySpaces } from '../input/text';
import type { Localized } from '../localized';
import { mediaPathSchema } from '../media/paths';
import { ADMINS, ALL_MEMBERS, SIGNED_IN } from '../user';

export interface PrivacyNotice {
  studioName: string;
  body: Localized;
}

export const documentSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  kind: z.enum(UPLOADED_KINDS),
  title: z.string().overwrite(tidySpaces).min(1).max(80),
  fileKind: z.enum(FILE_KINDS),
  fileUrl: z.string().nullable().pipe(mediaPathSchema),
});

const nothing = z.object({});

export const accountContracts = {
  getPrivacyNotice: returning<PrivacyNotice>()('public', nothing),
  signForms: command(
    ALL_MEMBERS,
    z.object({
      /** `registrationSchema` checks it, once the questions that it must answer are known. */
      registration: z.unknown(),
      /** The versions and the language of the texts that the member read. */
      versions: z.record(templateIdSchema, z.int()),
      language: languageSchema,
    }),
  ),
  countSigners: returning<number>()(ADMINS, z.object({ templateId: templateIdSchema })),
  publishFormTemplate: command(ADMINS, templateSchema),
  addDocument: command(ADMINS, documentSchema),
  deleteDocument: command(ADMINS, z.object({ documentId: idSchema })),
  exportMyData: returning<{ json: string }>()(SIGNED_IN, nothing),
  deleteMyAccount: command(SIGNED_IN, nothing),
  deleteMember: command(ADMINS, z.object({ memberId: idSchema })),
};

import { z } from 'zod';

import { command, returning } from '../contract';
import { idSchema } from '../input/schemas';
import { ADMINS, MEMBERS, SIGNED_IN } from '../user';
import { announcementSchema, surveySchema } from './drafts';

export interface SurveyTally {
  responses: number;
  /** By `choiceKey`. */
  votes: Record<string, number>;
}

export const directMessageSchema = z.object({
  title: z.string().trim().min(1).max(80),
  body: z.string().trim().min(1).max(500),
});

const byId = z.object({ id: idSchema });

export const newsContracts = {
  sendNotification: command(ADMINS, directMessageSchema.extend({ id: idSchema, userId: idSchema })),
  markInboxRead: command(SIGNED_IN, z.object({})),

  saveAnnouncement: command(ADMINS, announcementSchema),
  deleteAnnouncement: command(ADMINS, byId),

  saveSurvey: command(ADMINS, surveySchema),
  deleteSurvey: command(ADMINS, byId),
  tallySurvey: returning<SurveyTally>()(ADMINS, byId),
  // The answers are checked by `answersSchema`, once the survey's questions have been read.
  answerSurvey: command(
    MEMBERS,
    z.object({ surveyId: idSchema, revision: z.int(), answers: z.unknown() }),
  ),
};

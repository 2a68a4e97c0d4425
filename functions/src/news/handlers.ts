import type { newsContracts } from '@/domain/news/contracts';

import { deleteAnnouncement, saveAnnouncement } from './announcements';
import { markInboxRead, sendNotification } from './inbox';
import { answerSurvey, tallySurvey } from './responses';
import { deleteSurvey, saveSurvey } from './surveys';
import type { Handlers } from '../core/handlers';

export const newsHandlers: Handlers<typeof newsContracts> = {
  sendNotification,
  markInboxRead,
  saveAnnouncement,
  deleteAnnouncement,
  saveSurvey,
  deleteSurvey,
  tallySurvey,
  answerSurvey,
};

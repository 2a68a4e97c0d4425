import type { Localized } from '../localized';

/** Something that the studio puts before everyone. */
export interface Publication {
  id: string;
  title: Localized;
  publishedAt: Date;
  /** False until everyone who wants studio news has it in their inbox. */
  notified: boolean;
}

export interface Announcement extends Publication {
  body: Localized;
  imageUrl: string | null;
  blurhash: string | null;
  /** The picture's width over its height, so that a poster is shown whole. */
  imageRatio: number | null;
}

/** Says that a user has read an announcement. Its id is `personalId(announcementId, userId)`. */
export interface NewsRead {
  id: string;
  userId: string;
  announcementId: string;
  /** The announcement's, so that the newest marks go with the newest announcements. */
  publishedAt: Date;
}

export const QUESTION_KINDS = ['single', 'multi', 'text'] as const;

export interface Question {
  id: string;
  text: Localized;
  kind: (typeof QUESTION_KINDS)[number];
  options: Localized[];
}

export interface Survey extends Publication {
  questions: Question[];
  closesAt: Date;
  /** Rises when the questions change, so that answers to the earlier ones are not taken. */
  revision: number;
  /** Set by the first response. The questions cannot change after it. */
  locked: boolean;
}

/** By question id: the positions of the chosen options, or the text. */
export type Answers = Record<string, number[] | string>;

/** Its id is `personalId(surveyId, memberId)`. */
export interface SurveyResponse {
  id: string;
  surveyId: string;
  memberId: string;
  memberName: string;
  answers: Answers;
  /** A `choiceKey` for each chosen option, so that Firestore can count votes without reading them. */
  choices: string[];
  submittedAt: Date;
}

/** The id of the one record that a user can have about a publication. */
export function personalId(publicationId: string, userId: string): string {
  return `${publicationId}_${userId}`;
}

export interface NewsCollections {
  announcements: Announcement;
  newsReads: NewsRead;
  surveys: Survey;
  surveyResponses: SurveyResponse;
}

import type { CollectionName, Collections } from '../collections';

/** One way in which a collection's records are tied to a person. */
export interface Holding<Stored = Record<string, unknown>> {
  /** The field that holds the person's id. */
  by: keyof Stored & string;
  /** What becomes of a record when the account is deleted. Fields given here are overwritten. */
  fate: 'erased' | 'kept' | Partial<Stored>;
  /** Records with these values are kept whatever the fate. */
  except?: Partial<Stored>;
  /** The record is someone else's, so "Download my data" leaves it out. */
  foreign?: true;
}

const goes = <Field extends string>(by: Field) => ({ by, fate: 'erased' }) as const;
const paymentRecord = { by: 'memberId', fate: 'kept' } as const;

/** Members keep their past classes when the instructor leaves, without the name. */
const taught = {
  by: 'instructorId',
  fate: { instructorId: 'deleted', instructorName: '–' },
} as const;

/**
 * What the studio holds of a person. Deleting an account and "Download my data" both follow it, and
 * a new collection does not compile until it has a row.
 */
export const PERSONAL_DATA: { [Name in CollectionName]: Holding<Collections[Name]>[] } = {
  users: [goes('id')],
  formSubmissions: [goes('userId')],
  documents: [{ ...goes('memberId'), except: { kind: 'invoice' } }],
  notifications: [goes('userId'), { ...goes('aboutUserId'), foreign: true }],
  mailQueue: [goes('userId')],

  instructors: [goes('id')],
  classSessions: [taught],
  bookings: [goes('memberId'), { ...taught, foreign: true }],
  appointmentRequests: [goes('memberId'), { ...taught, foreign: true }],
  weeklyBookings: [goes('memberId')],

  packages: [paymentRecord],
  installments: [paymentRecord],
  payments: [paymentRecord],
  // A reason is free text, and may name the member or their health.
  sessionHistory: [{ by: 'memberId', fate: { reason: '' } }],

  programs: [goes('ownerId')],
  workoutLogs: [goes('memberId')],
  meals: [goes('memberId')],
  waterEntries: [goes('memberId')],
  nutritionGoals: [goes('memberId')],
  savedRecipes: [goes('memberId')],
  newsReads: [goes('userId')],
  surveyResponses: [goes('memberId')],

  // A person's files lie in their own folder, and go or stay with the records that name them.
  mediaFiles: [],
  // These hold only a keyed hash of an address, and expire within the hour.
  signInCodes: [],
  signInQuotas: [],

  announcements: [],
  closures: [],
  cookbook: [],
  formTemplates: [],
  movements: [],
  recipes: [],
  studioInfo: [],
  surveys: [],
};

import { z } from 'zod';

import { problem } from '../refusal';
import { audienceOf, type User } from '../user';
import type { MediaKind } from './records';

type Party = 'owner' | 'admin';

interface Shelf {
  kinds: readonly MediaKind[];
  writers: readonly Party[];
  readers: readonly Party[] | 'public';
}

const STUDIO_SHELVES = {
  recipes: { kinds: ['picture'], writers: ['admin'], readers: 'public' },
  announcements: { kinds: ['picture'], writers: ['admin'], readers: 'public' },
  programs: { kinds: ['picture'], writers: ['admin'], readers: 'public' },
  movements: { kinds: ['picture', 'video'], writers: ['admin'], readers: 'public' },
} satisfies Record<string, Shelf>;

const USER_SHELVES = {
  meals: { kinds: ['picture'], writers: ['owner'], readers: ['owner'] },
  forms: { kinds: ['picture', 'pdf'], writers: [], readers: ['owner', 'admin'] },
  documents: { kinds: ['picture', 'pdf'], writers: ['admin'], readers: ['owner', 'admin'] },
} satisfies Record<string, Shelf>;

const SHELVES: Record<string, Shelf> = { ...STUDIO_SHELVES, ...USER_SHELVES };

const ID = '[A-Za-z0-9][\\w-]{0,199}';
const anyOf = (shelves: object): string => Object.keys(shelves).join('|');
const PATH = new RegExp(
  `^(?:studio/(${anyOf(STUDIO_SHELVES)})|users/(${ID})/(${anyOf(USER_SHELVES)}))/(${ID})/${ID}$`,
);

export interface Place extends Shelf {
  ownerId: string | undefined;
  /** The record that the file belongs to, as `collection/id`. */
  record: string;
}

export function studioFolder(shelf: keyof typeof STUDIO_SHELVES, recordId: string): string {
  return `studio/${shelf}/${recordId}`;
}

export function userFolder(
  userId: string,
  shelf: keyof typeof USER_SHELVES,
  recordId: string,
): string {
  return `users/${userId}/${shelf}/${recordId}`;
}

export function placeOf(path: string): Place | undefined {
  const [, studioShelf, ownerId, name = studioShelf ?? '', recordId] = PATH.exec(path) ?? [];
  const shelf = SHELVES[name];
  return shelf && { ...shelf, ownerId, record: `${name}/${recordId}` };
}

export function isPublic(path: string): boolean {
  return placeOf(path)?.readers === 'public';
}

function isAmong(parties: readonly Party[], user: User, { ownerId }: Place): boolean {
  return parties.some((party) => (party === 'owner' ? user.id === ownerId : user.role === 'admin'));
}

export function mayRead(user: User, path: string): boolean {
  const place = placeOf(path);
  if (!place) return false;
  return place.readers === 'public' || isAmong(place.readers, user, place);
}

export function mayWrite(user: User, path: string): boolean {
  const place = placeOf(path);
  if (!place || audienceOf(user) === 'unregistered') return false;
  return isAmong(place.writers, user, place);
}

/** What an upload field holds until its file has arrived. It keeps the form from being saved. */
export const UNFINISHED_UPLOAD = 'unfinished';

export const mediaPathSchema = z
  .string()
  .refine((path) => path !== UNFINISHED_UPLOAD, problem('uploadUnfinished'))
  .regex(PATH);

import { type Formats, formatsFor } from '@/domain/formats';
import { usePreferences } from '@/services/preferences';

/** Numbers, money, dates and studio content in the user's language. */
export function useFormat(): Formats {
  return formatsFor(usePreferences((state) => state.language));
}

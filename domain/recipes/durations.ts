import { tidySpaces } from '../input/text';
import type { Language } from '../localized';
import { plainLetters, quantitiesIn } from './scaling/quantities';

const TIME_UNIT =
  /^[ -]?(?:more |further )?(?:(hours?|hrs?|saat\w*)|(minutes?|mins?|dakika\w*|dk|dak)|seconds|secs?|saniye\w*|sn)\b( and a half)?/;

/** The times that a step names, in seconds. A range gives its start, which is when to look. */
export function durationsIn(step: string, language: Language): number[] {
  const plain = plainLetters(tidySpaces(step));
  const found: { seconds: number; unit: number; end: number }[] = [];
  for (const { start, end, values } of quantitiesIn(plain, language)) {
    const [text, hours, minutes, andAHalf] = TIME_UNIT.exec(plain.slice(end)) ?? [];
    if (!text) continue;
    const unit = hours ? 3600 : minutes ? 60 : 1;
    let seconds = Math.round((Math.min(...values) + (andAHalf ? 0.5 : 0)) * unit);

    const last = found.at(-1);
    if (last && last.unit > unit && /^ (?:and |ve )?$/.test(plain.slice(last.end, start))) {
      seconds += last.seconds;
      found.pop();
    }
    found.push({ seconds, unit, end: end + text.length });
  }
  return [...new Set(found.map(({ seconds }) => seconds))];
}

export function splitSeconds(total: number): Record<'hours' | 'minutes' | 'seconds', number> {
  return {
    hours: Math.floor(total / 3600),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  };
}

/** `4:05`, or `1:04:05`. */
export function countdownText(total: number): string {
  const { hours, minutes, seconds } = splitSeconds(total);
  return (hours > 0 ? [hours, minutes, seconds] : [minutes, seconds])
    .map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0'))
    .join(':');
}

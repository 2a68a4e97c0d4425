import type { ProgramContent } from '@/domain/programs/records';

import { programDays } from './days';

export const PILATES_PROGRAMS: Record<string, ProgramContent> = {
  'pilates-beginner': {
    name: { tr: 'Temel Merkez Gücü', en: 'Core Foundations' },
    description: {
      tr: 'Pilatese yeni başlayanlar için üç kısa mat çalışması. Nefesle hareket etmeyi, derin karın kaslarınızı kullanmayı ve omurganızı kontrol etmeyi öğrenin. Çalışmalar arasında birer gün dinlenin.',
      en: 'Three short mat workouts for anyone new to pilates. Learn to move with your breath, find your deep abdominals and control your spine. Rest for a day between workouts.',
    },
    discipline: 'pilates',
    level: 'beginner',
    days: programDays(
      [
        ['standing-roll-down', 1, 4],
        ['shoulder-bridge', 2, 8],
        ['the-hundred', 1, 5],
        ['cat-cow', 1, 6],
      ],
      [
        ['cat-cow', 1, 8],
        ['the-hundred', 2, 4],
        ['shoulder-bridge', 2, 10],
        ['standing-roll-down', 1, 3],
      ],
      [
        ['standing-roll-down', 1, 4],
        ['shoulder-bridge', 3, 8],
        ['the-hundred', 2, 5],
        ['cat-cow', 1, 6],
      ],
    ),
  },
};

import type { ProgramContent } from '@/domain/programs/records';

import { programDays } from './days';

export const YOGA_PROGRAMS: Record<string, ProgramContent> = {
  'yoga-beginner': {
    name: { tr: 'Yogaya İlk Adım', en: 'First Steps in Yoga' },
    description: {
      tr: 'Temel pozlarla tanışacağınız üç sakin çalışma. Pozlarda kısa süre kalır, nefesinizi izlemeyi öğrenirsiniz. Esnek olmanız gerekmez; bir mat yeterli.',
      en: 'Three calm practices that introduce the basic poses. The holds are short, so you can learn to follow your breath. You need not be flexible; a mat is enough.',
    },
    discipline: 'yoga',
    level: 'beginner',
    days: programDays(
      [
        ['cat-cow', 2, 6],
        ['downward-dog', 2, 3],
        ['standing-roll-down', 1, 3],
      ],
      [
        ['cat-cow', 2, 6],
        ['downward-dog', 2, 4],
        ['shoulder-bridge', 1, 6],
      ],
      [
        ['cat-cow', 2, 8],
        ['downward-dog', 2, 5],
        ['standing-roll-down', 1, 3],
      ],
    ),
  },
};

import type { MovementContent } from '@/domain/programs/records';

export const YOGA_MOVEMENTS = {
  'cat-cow': {
    name: { tr: 'Kedi-inek', en: 'Cat-cow' },
    description: {
      tr: 'Elleriniz omuzlarınızın, dizleriniz kalçanızın altında olacak şekilde dört ayak üzerine gelin. Nefes alırken karnınızı aşağı bırakın, göğsünüzü ve kuyruk sokumunuzu kaldırın. Nefes verirken yeri itin ve sırtınızı yuvarlayın. İkisi birlikte bir tekrardır.\n\nDizleriniz hassassa altlarına katlanmış bir battaniye koyun. Bilekleriniz ağrırsa ön kollarınızın üzerine inin.',
      en: 'Come onto all fours, hands under your shoulders and knees under your hips. Inhale, let your belly drop and lift your chest and tailbone. Exhale, press the floor away and round your back. The two together make one repetition.\n\nPut a folded blanket under tender knees. If your wrists ache, come down onto your forearms.',
    },
    cue: {
      tr: 'Nefes alırken göğsünüzü açın, verirken sırtınızı yuvarlayın.',
      en: 'Inhale to open your chest, exhale to round your back.',
    },
    discipline: 'yoga',
    targetArea: 'back',
    held: false,
  },
  'downward-dog': {
    name: { tr: 'Aşağı bakan köpek', en: 'Downward-facing dog' },
    description: {
      tr: 'Elleriniz omuzlarınızın altında, parmaklarınız açık, plank pozisyonunda başlayın. Nefes verirken kalçanızı yukarı ve geriye göndererek ters bir V oluşturun. Başınızı kollarınızın arasında tutun, topuklarınızı yere doğru bırakın ve sakin nefeslerle pozda kalın.\n\nSırtınız yuvarlanıyorsa dizlerinizi bükün; topuklarınızın yere değmesi gerekmez. Yüksek tansiyonunuz ya da göz tansiyonunuz varsa önce eğitmeninize danışın.',
      en: 'Start in a plank, hands under your shoulders and fingers spread. Exhale and send your hips up and back into an upside-down V. Keep your head between your arms, let your heels sink and stay for slow, even breaths.\n\nBend your knees if your back rounds; your heels need not touch the floor. Ask your instructor first if you have high blood pressure or glaucoma.',
    },
    cue: {
      tr: 'Ellerinizle yeri itin, kalçanızı yukarı ve geriye uzatın.',
      en: 'Press the floor away and reach your hips up and back.',
    },
    discipline: 'yoga',
    targetArea: 'wholeBody',
    held: true,
  },
} satisfies Record<string, MovementContent>;

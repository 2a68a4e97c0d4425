import type { MovementContent } from '@/domain/programs/records';

export const PILATES_MOVEMENTS = {
  'standing-roll-down': {
    name: { tr: 'Ayakta omurga yuvarlama', en: 'Standing roll-down' },
    description: {
      tr: 'Ayaklarınızı kalça genişliğinde açın, dizlerinizi kilitlemeyin. Nefes verirken çenenizi göğsünüze yaklaştırın ve omur omur öne doğru yuvarlanın. Aşağıda nefes alın; verirken başınız en son kalkacak şekilde doğrulun.\n\nBacaklarınızın arkası gerginse dizlerinizi daha çok bükün. Bel fıtığınız ya da kemik erimeniz varsa önce eğitmeninize danışın.',
      en: 'Stand with your feet hip-width apart and your knees soft. Exhale, nod your chin and roll down towards the floor, one bone at a time. Inhale at the bottom, then exhale to roll back up, your head last.\n\nBend your knees more if the backs of your legs feel tight. Ask your instructor first if you have a slipped disc or osteoporosis.',
    },
    cue: {
      tr: 'Başınızı ve kollarınızı serbest bırakın, karnınızı içeride tutun.',
      en: 'Let your head and arms hang, and keep your abdominals lifted.',
    },
    discipline: 'pilates',
    targetArea: 'back',
    held: false,
  },
  'shoulder-bridge': {
    name: { tr: 'Omuz köprüsü', en: 'Shoulder bridge' },
    description: {
      tr: 'Sırtüstü uzanın, dizlerinizi bükün ve ayaklarınızı kalça genişliğinde yere basın. Nefes verirken kuyruk sokumunuzdan başlayarak omuzlarınız, kalçanız ve dizleriniz aynı çizgiye gelene kadar yükselin. Yukarıda nefes alın; verirken omur omur inin.\n\nAğırlığınız boynunuzda değil, kürek kemiklerinizde olsun. Beliniz zorlanıyorsa daha az yükselin.',
      en: 'Lie on your back with your knees bent and your feet hip-width apart. Exhale and curl up from the tailbone until your shoulders, hips and knees make one line. Inhale at the top, then exhale to roll back down.\n\nRest your weight on your shoulder blades, never on your neck. Lift less high if your lower back feels strained.',
    },
    cue: {
      tr: 'Nefes verin ve omurganızı mattan omur omur kaldırın.',
      en: 'Exhale and peel your spine off the mat, one bone at a time.',
    },
    discipline: 'pilates',
    targetArea: 'hips',
    held: false,
  },
  'the-hundred': {
    name: { tr: 'Yüz vuruş (Hundred)', en: 'The hundred' },
    description: {
      tr: 'Sırtüstü uzanın, başınızı ve omuzlarınızı kaldırın, bacaklarınızı yukarı ve ileri doğru uzatın. Düz tuttuğunuz kollarınızla küçük, hızlı vuruşlar yapın: beş vuruşta nefes alın, beş vuruşta verin. On vuruş bir tekrardır.\n\nKolaylaştırmak için dizlerinizi kalçanızın üzerinde bükülü tutun. Boynunuz yorulursa başınızı mata bırakın.',
      en: 'Lie on your back, curl your head and shoulders up and reach your legs out on a diagonal. Pump your straight arms in small, quick beats: inhale for five and exhale for five. Ten beats make one repetition.\n\nTo make it easier, keep your knees bent above your hips. Rest your head on the mat if your neck tires.',
    },
    cue: {
      tr: 'Beş vuruşta nefes alın, beş vuruşta verin; gövdeniz sabit kalsın.',
      en: 'Inhale for five beats, exhale for five, and keep your trunk still.',
    },
    discipline: 'pilates',
    targetArea: 'core',
    held: false,
  },
} satisfies Record<string, MovementContent>;

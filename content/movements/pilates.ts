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
  'toe-taps': {
    name: { tr: 'Parmak ucu dokunuşu', en: 'Toe taps' },
    description: {
      tr: 'Sırtüstü uzanın; dizleriniz kalçanızın üzerinde, kaval kemikleriniz yere paralel olsun. Nefes alırken dizinizin açısını bozmadan bir bacağınızı indirin ve parmak ucunuzla mata dokunun. Nefes verirken bacağınızı geri getirin. Bir sağ, bir sol bir tekrardır.\n\nBeliniz çukurlaşıyorsa ayağınızı mata kadar indirmeyin.',
      en: 'Lie on your back with your knees above your hips and your shins level. Inhale and lower one leg from the hip, keeping the bend in the knee, until your toes tap the mat. Exhale to bring it back. Right and left together make one repetition.\n\nStop short of the mat if your lower back starts to arch.',
    },
    cue: {
      tr: 'Yalnızca bacağınız hareket etsin; beliniz ve kalçanız sabit kalsın.',
      en: 'Move only your leg; your back and pelvis stay still.',
    },
    discipline: 'pilates',
    targetArea: 'core',
    held: false,
  },
  'single-leg-stretch': {
    name: { tr: 'Tek bacak esnetme', en: 'Single leg stretch' },
    description: {
      tr: 'Sırtüstü uzanın, başınızı ve omuzlarınızı kaldırın. Bir dizinizi iki elinizle göğsünüze doğru çekerken diğer bacağınızı yere değdirmeden uzatın. Gövdenizi oynatmadan, her değişimde nefes vererek bacak değiştirin. Bir sağ, bir sol bir tekrardır.\n\nKolaylaştırmak için bacağınızı daha yukarıya uzatın. Boynunuz yorulursa başınızı mata bırakın.',
      en: 'Lie on your back and curl your head and shoulders up. Draw one knee towards your chest with both hands as the other leg reaches long above the mat. Exhale each time you change legs, keeping your trunk still. Right and left together make one repetition.\n\nTo make it easier, aim the long leg higher. Rest your head on the mat if your neck tires.',
    },
    cue: {
      tr: 'Beliniz matta kalsın, parmak uçlarınızla uzağa uzanın.',
      en: 'Keep your lower back on the mat and reach through your toes.',
    },
    discipline: 'pilates',
    targetArea: 'core',
    held: false,
  },
  'roll-up': {
    name: { tr: 'Yuvarlanarak kalkış (Roll-up)', en: 'Roll-up' },
    description: {
      tr: 'Bacaklarınız düz, kollarınız başınızın gerisinde sırtüstü uzanın. Nefes alırken kollarınızı ve başınızı kaldırın; verirken omur omur kalkın ve yuvarlak bir sırtla ayaklarınıza doğru uzanın. Yeniden nefes alın, verirken aynı yavaşlıkta mata dönün.\n\nAyaklarınız yerden kalkıyorsa dizlerinizi bükün ve bacaklarınızın arkasından tutun. Bel fıtığınız ya da kemik erimeniz varsa önce eğitmeninize danışın.',
      en: 'Lie on your back with your legs long and your arms overhead. Inhale to lift your arms and head, then exhale to peel up and reach towards your feet with a rounded back. Inhale again, and exhale to roll down just as slowly.\n\nIf your feet lift, bend your knees and hold the backs of your thighs. Ask your instructor first if you have a slipped disc or osteoporosis.',
    },
    cue: {
      tr: 'Hız almadan, karın kaslarınızla kalkın; topuklarınız matta kalsın.',
      en: 'Rise with your abdominals, not a swing, and keep your heels down.',
    },
    discipline: 'pilates',
    targetArea: 'core',
    held: false,
  },
  swimming: {
    name: { tr: 'Yüzme (Swimming)', en: 'Swimming' },
    description: {
      tr: 'Yüzüstü yatın ve kollarınızı öne uzatın. Karnınızı içeri çekin; göğsünüzü, kollarınızı ve bacaklarınızı mattan hafifçe kaldırın. Düzenli nefes alarak önce sağ kolunuzla sol bacağınızı, sonra sol kolunuzla sağ bacağınızı yükseltin. Bir sağ, bir sol bir tekrardır.\n\nBeliniz zorlanıyorsa alnınızı matta tutun ve yavaşlayın. Hamileyseniz yüzüstü hareketleri atlayın.',
      en: 'Lie on your front with your arms reaching forward. Draw your abdominals in and float your chest, arms and legs off the mat. Lift one arm with the opposite leg, then change in a quick, even flutter, breathing steadily. Right and left together make one repetition.\n\nIf your lower back feels strained, keep your forehead down and go slowly. Skip lying on your front in pregnancy.',
    },
    cue: {
      tr: 'Yükselmeye değil, uzamaya odaklanın; bakışınız matta kalsın.',
      en: 'Think long rather than high, and keep your gaze on the mat.',
    },
    discipline: 'pilates',
    targetArea: 'back',
    held: false,
  },
  'leg-pull-front': {
    name: { tr: 'Plankta bacak kaldırma', en: 'Leg pull front' },
    description: {
      tr: 'Elleriniz omuzlarınızın altında, vücudunuz baştan topuğa düz bir çizgide olacak şekilde plank pozisyonuna gelin. Nefes verirken bir bacağınızı kalça hizasına kaldırın ve parmak ucunuzu uzatın; alırken indirin. Bir sağ, bir sol bir tekrardır.\n\nBeliniz çöküyorsa ya da bilekleriniz ağrıyorsa hareketi dizlerinizin üzerinde yapın.',
      en: 'Come into a plank, hands under your shoulders and your body in one line from head to heels. Exhale to lift one leg to hip height, pointing the foot, and inhale to lower it. Right and left together make one repetition.\n\nWork from your knees if your back sags or your wrists ache.',
    },
    cue: {
      tr: 'Yeri itin; bacağınız kalkarken kalçanız aynı hizada kalsın.',
      en: 'Press the floor away and keep your hips level as the leg lifts.',
    },
    discipline: 'pilates',
    targetArea: 'upperBody',
    held: false,
  },
  teaser: {
    name: { tr: 'V oturuşu (Teaser)', en: 'Teaser' },
    description: {
      tr: 'Sırtüstü yatın; kollarınızı başınızın gerisine, bacaklarınızı yukarı ve ileri doğru uzatın. Nefes verirken kollarınızı öne getirin ve vücudunuz bir V oluşturana kadar omur omur kalkın. Dengede nefes alın; verirken bacaklarınızı indirmeden mata dönün.\n\nBeliniz mattan kalkıyorsa dizlerinizi bükün ya da ayaklarınızı yere basın. Bel ağrınız ya da kemik erimeniz varsa veya hamileyseniz bu hareketi atlayın.',
      en: 'Lie on your back with your arms overhead and your legs lifted on a diagonal. Exhale, bring your arms forward and roll up until your body makes a V. Inhale as you balance, then exhale to roll down without dropping your legs.\n\nIf your lower back arches, bend your knees or put your feet on the mat. Skip this one with back pain or osteoporosis, and in pregnancy.',
    },
    cue: {
      tr: 'Göğsünüzü kaldırın, kollarınızı bacaklarınıza paralel uzatın.',
      en: 'Lift your chest and reach your arms parallel to your legs.',
    },
    discipline: 'pilates',
    targetArea: 'core',
    held: false,
  },
} satisfies Record<string, MovementContent>;

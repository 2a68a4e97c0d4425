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
  'childs-pose': {
    name: { tr: 'Çocuk pozu', en: 'Child’s pose' },
    description: {
      tr: 'Dört ayak üzerindeyken ayak başparmaklarınızı birleştirin ve dizlerinizi rahat ettiğiniz kadar açın. Nefes verirken kalçanızı topuklarınıza doğru indirin; kollarınız önde uzansın, alnınız mata değsin. Omuzlarınızı gevşetin ve dinlenin.\n\nAlnınız yere ulaşmıyorsa altına bir yastık koyun. Dizleriniz hassassa kalçanızla topuklarınızın arasına katlanmış bir battaniye yerleştirin.',
      en: 'From all fours, bring your big toes together and take your knees as wide as is comfortable. Exhale and sink your hips towards your heels, arms long in front of you and forehead on the mat. Soften your shoulders and rest.\n\nPut a cushion under your forehead if it does not reach the floor. For tender knees, tuck a folded blanket between your hips and heels.',
    },
    cue: {
      tr: 'Nefesinizi sırtınıza gönderin, her verişte biraz daha gevşeyin.',
      en: 'Breathe into your back and soften a little with each exhale.',
    },
    discipline: 'yoga',
    targetArea: 'back',
    held: true,
  },
  cobra: {
    name: { tr: 'Kobra', en: 'Cobra' },
    description: {
      tr: 'Yüzüstü uzanın, ellerinizi göğsünüzün iki yanına koyun. Ayaklarınızın üstünü ve leğen kemiğinizi mata bastırın. Nefes alırken sırt kaslarınızla göğsünüzü kaldırın; dirsekleriniz bükülü ve gövdenize yakın kalsın. Pozda kalın, ardından nefes vererek inin.\n\nBelinizde sıkışma hissederseniz daha az yükselin. Hamileyseniz bunun yerine kedi-inek yapın.',
      en: 'Lie on your front with your hands beside your chest. Press the tops of your feet and your pelvis into the mat. Inhale and use your back to lift your chest, keeping your elbows bent and close to your ribs. Stay, then lower on an exhale.\n\nCome lower if your back pinches. In pregnancy, do cat-cow instead.',
    },
    cue: {
      tr: 'Omuzlarınızı kulaklarınızdan uzaklaştırın, göğsünüzü öne açın.',
      en: 'Draw your shoulders away from your ears and open your chest.',
    },
    discipline: 'yoga',
    targetArea: 'back',
    held: true,
  },
  'chair-pose': {
    name: { tr: 'Sandalye pozu', en: 'Chair pose' },
    description: {
      tr: 'Ayaklarınız bitişik ya da kalça genişliğinde açık, dik durun. Dizlerinizi bükün ve bir sandalyeye oturur gibi kalçanızı geriye gönderirken kollarınızı kulaklarınızın hizasına kaldırın. Dizleriniz ayak parmaklarınızla aynı yöne baksın. Pozda kalın, ardından nefes alarak doğrulun.\n\nDizleriniz zorlanıyorsa daha az çökün. Omuzlarınız gerginse ellerinizi göğsünüzün önünde birleştirin.',
      en: 'Stand tall with your feet together or hip-width apart. Bend your knees and sit back as if onto a chair, raising your arms beside your ears. Keep your knees pointing the same way as your toes. Stay, then stand up on an inhale.\n\nSit less deeply if your knees feel strained. With tight shoulders, join your hands in front of your chest.',
    },
    cue: {
      tr: 'Ağırlığınızı topuklarınıza verin, omurganızı uzun tutun.',
      en: 'Keep your weight in your heels and your spine long.',
    },
    discipline: 'yoga',
    targetArea: 'legs',
    held: true,
  },
  'low-lunge': {
    name: { tr: 'Alçak hamle', en: 'Low lunge' },
    description: {
      tr: 'Dizlerinizin üzerindeyken bir ayağınızla öne büyük bir adım atın. Öndeki diziniz ayak bileğinizin üzerine gelene kadar kalçanızı öne ve aşağı bırakın, kollarınızı yukarı uzatın. Arkadaki bacağınızın ön tarafındaki esnemeyi hissedin. Her sette taraf değiştirin.\n\nYerdeki diziniz hassassa altına bir battaniye koyun. Dengede zorlanıyorsanız ellerinizi öndeki bacağınıza yaslayın.',
      en: 'From kneeling, take a long step forward with one foot. Let your hips sink forward until the front knee is over its ankle, and reach your arms up. Feel the stretch along the front of the back thigh. Change sides with each set.\n\nPut a blanket under the back knee if it is tender. If you wobble, rest your hands on your front thigh.',
    },
    cue: {
      tr: 'Ön diziniz bileğinizin üzerinde kalsın. Her sette taraf değiştirin.',
      en: 'Keep your front knee over the ankle. Change sides with each set.',
    },
    discipline: 'yoga',
    targetArea: 'hips',
    held: true,
  },
  'warrior-three': {
    name: { tr: 'Savaşçı 3', en: 'Warrior 3' },
    description: {
      tr: 'Dik durun ve ağırlığınızı bir ayağınıza verin. Kalçadan öne eğilirken diğer bacağınızı geriye kaldırın, kollarınızı öne uzatın. Kollarınız, gövdeniz ve bacağınız yere paralel tek bir çizgi oluştursun. Bastığınız dizi kilitlemeyin ve yerde sabit bir noktaya bakın. Her sette taraf değiştirin.\n\nDengede zorlanıyorsanız ellerinizi duvara ya da bir sandalyenin arkalığına koyun.',
      en: 'Stand tall and shift your weight onto one foot. Hinge forward from the hips as the other leg lifts behind you and your arms reach ahead, until arms, trunk and leg make one level line. Keep the standing knee soft and your gaze on one spot on the floor. Change sides with each set.\n\nFor help with balance, rest your hands on a wall or the back of a chair.',
    },
    cue: {
      tr: 'Kalçanızın iki yanı aynı hizada kalsın. Her sette taraf değiştirin.',
      en: 'Keep both hips level. Change sides with each set.',
    },
    discipline: 'yoga',
    targetArea: 'legs',
    held: true,
  },
  camel: {
    name: { tr: 'Deve pozu', en: 'Camel pose' },
    description: {
      tr: 'Dizlerinizi kalça genişliğinde açarak üzerlerinde durun; ayak parmaklarınızı mata basın, ellerinizi belinize koyun. Nefes alırken göğsünüzü kaldırın ve geriye doğru esneyin. Rahatsanız topuklarınıza uzanın. Çıkarken ellerinizi yeniden belinize alın ve başınız en son gelecek şekilde doğrulun.\n\nKolaylaştırmak için ellerinizi belinizde tutun. Bel, boyun ya da tansiyon sorununuz varsa bu pozu atlayın.',
      en: 'Kneel upright with your knees hip-width apart, your toes tucked under and your hands on your lower back. Inhale, lift your chest and arch back. If that feels easy, reach for your heels. To come out, return your hands to your back and rise, your head last.\n\nTo make it easier, keep your hands on your back. Skip this pose if you have back, neck or blood pressure problems.',
    },
    cue: {
      tr: 'Kalçanız dizlerinizin üzerinde kalsın, göğsünüzü tavana kaldırın.',
      en: 'Keep your hips over your knees and lift your chest to the ceiling.',
    },
    discipline: 'yoga',
    targetArea: 'back',
    held: true,
  },
  'seated-forward-fold': {
    name: { tr: 'Oturarak öne eğilme', en: 'Seated forward fold' },
    description: {
      tr: 'Bacaklarınızı öne uzatarak oturun, ayak parmaklarınızı kendinize çekin. Nefes alırken kollarınızı kaldırıp omurganızı uzatın. Nefes verirken kalçadan öne eğilin; ulaşabildiğiniz yerden bacaklarınızı ya da ayaklarınızı tutun. Kendinizi çekmeden pozda kalın.\n\nBacaklarınızın arkası gerginse dizlerinizi bükün ya da katlanmış bir battaniyeye oturun. Bel fıtığınız ya da kemik erimeniz varsa önce eğitmeninize danışın.',
      en: 'Sit with your legs long and your feet flexed. Inhale to raise your arms and lengthen your spine. Exhale, hinge forward from the hips and hold your shins or feet, wherever you reach. Stay without pulling yourself deeper.\n\nIf the backs of your legs are tight, bend your knees or sit on a folded blanket. Ask your instructor first if you have a slipped disc or osteoporosis.',
    },
    cue: {
      tr: 'Nefes alırken omurganızı uzatın, verirken öne doğru gevşeyin.',
      en: 'Lengthen your spine as you inhale, soften forward as you exhale.',
    },
    discipline: 'yoga',
    targetArea: 'legs',
    held: true,
  },
} satisfies Record<string, MovementContent>;

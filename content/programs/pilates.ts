import type { ProgramContent } from '@/domain/programs/records';

import { programDays } from './days';

export const PILATES_PROGRAMS: Record<string, ProgramContent> = {
'pilates-beginner': {
name: { tr: "Pilatesin Temelleri", en: "Core Foundations" },
description: {
tr: "Pilatese yeni başlayanlar için üç kısa mat çalışması. Nefesle hareket etmeyi, derin karın kaslarınızı kullanmayı ve omurganızı kontrol etmeyi öğrenin. Çalışmalar arasında birer gün dinlenin.", en: "Three short mat workouts for anyone new to pilates. Learn to move with your breath, find your deep abdominals and control your spine. Rest for a day between workouts." },
discipline: 'pilates', level: 'beginner', days: programDays([['standing-roll-down',1,4],['shoulder-bridge',2,8],['toe-taps',2,6],['the-hundred',1,5],['cat-cow',1,6],['childs-pose',1,6]],
[['cat-cow',1,8],['toe-taps',2,8],['shoulder-bridge',2,10],['single-leg-stretch',2,5],['swimming',2,8],['childs-pose',1,6]],
[['standing-roll-down',1,4],['shoulder-bridge',3,8],['the-hundred',2,4],['toe-taps',2,8],['single-leg-stretch',2,6],['swimming',2,10],['childs-pose',1,8]]) },
'pilates-intermediate': {
name: { tr: "Güç ve Kontrol", en: "Strength and Control" },
description: {
tr: "Temel hareketleri rahatça yapanlar için dört mat çalışması. Yüz vuruşun tamamı, yuvarlanarak kalkış ve plank eklenir; karın ağırlıklı günleri sırt ve kalça günleri izler. Haftanın ortasında bir gün dinlenin.", en: "Four mat workouts for when the basics feel easy. They add the full hundred, the roll-up and plank work, and alternate abdominal days with days for the back and hips. Take a rest day midweek." },
discipline: 'pilates', level: 'intermediate', days: programDays([['standing-roll-down',1,4],['shoulder-bridge',2,8],['the-hundred',1,10],['roll-up',2,4],['single-leg-stretch',2,8],['swimming',2,12],['childs-pose',1,8]],
[['cat-cow',1,8],['shoulder-bridge',3,10],['toe-taps',2,10],['swimming',3,12],['leg-pull-front',2,4],['low-lunge',2,5],['childs-pose',1,8]],
[['standing-roll-down',1,4],['toe-taps',2,10],['the-hundred',1,10],['roll-up',2,5],['single-leg-stretch',3,8],['cobra',2,4],['childs-pose',1,8]],
[['cat-cow',1,8],['shoulder-bridge',3,12],['the-hundred',1,10],['roll-up',2,6],['swimming',3,15],['leg-pull-front',2,5],['seated-forward-fold',1,8],['childs-pose',1,8]]) },
'pilates-advanced': {
name: { tr: "Matta Ustalık", en: "Mat Mastery" },
description: {
tr: "Düzenli pilates yapanlar için beş günlük program. V oturuşu ve uzun plank setleri gücünüzü ve dengenizi zorlar; üçüncü gün toparlanmanız için daha hafiftir. Yuvarlanarak kalkışı desteksiz yapabiliyorsanız başlayabilirsiniz.", en: "Five days for those who practise pilates regularly. The teaser and longer plank sets test your strength and balance, and day three is lighter so that you recover. Start once you can do the roll-up unaided." },
discipline: 'pilates', level: 'advanced', days: programDays([['standing-roll-down',1,4],['shoulder-bridge',2,10],['the-hundred',1,10],['roll-up',2,6],['single-leg-stretch',3,10],['teaser',2,4],['swimming',2,20],['childs-pose',1,8]],
[['cat-cow',1,8],['the-hundred',1,10],['shoulder-bridge',3,12],['swimming',3,20],['leg-pull-front',3,6],['downward-dog',1,6],['low-lunge',2,6],['childs-pose',1,8]],
[['standing-roll-down',1,5],['cat-cow',1,8],['toe-taps',2,10],['shoulder-bridge',2,10],['low-lunge',2,6],['seated-forward-fold',1,10],['childs-pose',1,10]],
[['standing-roll-down',1,4],['toe-taps',2,12],['the-hundred',2,10],['roll-up',2,8],['single-leg-stretch',3,12],['teaser',3,4],['cobra',2,5],['childs-pose',1,8]],
[['cat-cow',1,8],['the-hundred',1,10],['roll-up',2,8],['single-leg-stretch',2,12],['shoulder-bridge',3,12],['teaser',3,5],['swimming',3,20],['leg-pull-front',3,8],['seated-forward-fold',1,8],['childs-pose',1,10]]) },
};

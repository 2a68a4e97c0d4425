import type { ProgramContent } from '@/domain/programs/records';

import { programDays } from './days';

export const YOGA_PROGRAMS: Record<string, ProgramContent> = {
'yoga-beginner': {
name: { tr: "Yogaya İlk Adım", en: "First Steps in Yoga" },
description: {
tr: "Temel pozlarla tanışacağınız üç sakin çalışma. Pozlarda kısa süre kalır, nefesinizi izlemeyi öğrenirsiniz. Esnek olmanız gerekmez; bir mat yeterli.", en: "Three calm practices that introduce the basic poses. The holds are short, so you can learn to follow your breath. You need not be flexible; a mat is enough." },
discipline: 'yoga', level: 'beginner', days: programDays([['cat-cow',2,6],['low-lunge',2,4],['downward-dog',2,3],['cobra',2,3],['childs-pose',1,10]],
[['cat-cow',2,6],['downward-dog',2,3],['chair-pose',2,3],['low-lunge',2,5],['seated-forward-fold',2,5],['childs-pose',1,10]],
[['cat-cow',2,6],['downward-dog',2,5],['chair-pose',2,4],['low-lunge',2,5],['cobra',2,4],['seated-forward-fold',2,6],['childs-pose',1,10]]) },
'yoga-intermediate': {
name: { tr: "Denge ve Esneklik", en: "Steady and Supple" },
description: {
tr: "Temel pozları bilenler için dört çalışma. Pozlarda daha uzun kalır, tek ayak üzerinde dengeyle tanışırsınız. Bacakları güçlendiren günleri, kalçayı ve göğsü açan günler izler.", en: "Four practices for those who know the basic poses. You stay longer in each and begin to balance on one leg. Days that strengthen the legs alternate with days that open the hips and chest." },
discipline: 'yoga', level: 'intermediate', days: programDays([['cat-cow',1,8],['downward-dog',2,6],['chair-pose',3,5],['low-lunge',2,6],['warrior-three',2,3],['seated-forward-fold',2,8],['childs-pose',1,10]],
[['cat-cow',2,8],['downward-dog',2,6],['low-lunge',4,6],['cobra',3,5],['shoulder-bridge',2,8],['seated-forward-fold',1,8],['childs-pose',1,10]],
[['standing-roll-down',1,4],['downward-dog',2,8],['low-lunge',2,6],['chair-pose',3,6],['warrior-three',4,4],['seated-forward-fold',2,8],['childs-pose',1,10]],
[['cat-cow',2,8],['downward-dog',3,6],['low-lunge',4,6],['warrior-three',2,5],['cobra',3,6],['seated-forward-fold',2,10],['childs-pose',1,12]]) },
'yoga-advanced': {
name: { tr: "Derinleşen Pratik", en: "Deeper Practice" },
description: {
tr: "Düzenli yoga yapanlar için beş günlük program: uzun süre kalınan pozlar, denge çalışmaları ve adım adım hazırlanılan deve pozu. Üçüncü gün dinlendiricidir. Nefesiniz zorlanırsa pozdan çıkın.", en: "Five days for those who practise yoga regularly, with long holds, balances and a gradual build to camel pose. Day three is restful. Come out of a pose whenever your breath turns ragged." },
discipline: 'yoga', level: 'advanced', days: programDays([['cat-cow',1,10],['downward-dog',3,8],['low-lunge',2,8],['chair-pose',3,8],['warrior-three',4,6],['cobra',2,6],['seated-forward-fold',2,10],['childs-pose',1,12]],
[['cat-cow',2,8],['downward-dog',2,10],['low-lunge',4,8],['cobra',3,6],['shoulder-bridge',2,8],['camel',2,5],['childs-pose',1,15]],
[['cat-cow',2,8],['downward-dog',1,8],['low-lunge',2,10],['seated-forward-fold',2,15],['childs-pose',1,20]],
[['standing-roll-down',1,4],['downward-dog',3,10],['leg-pull-front',2,6],['low-lunge',2,8],['chair-pose',3,10],['warrior-three',4,8],['seated-forward-fold',2,12],['childs-pose',1,12]],
[['cat-cow',1,10],['downward-dog',3,10],['chair-pose',3,10],['warrior-three',4,8],['low-lunge',4,8],['cobra',3,8],['camel',3,5],['childs-pose',1,20]]) },
};

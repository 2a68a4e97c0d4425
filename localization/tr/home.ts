import type { Translation } from '../dictionary';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  morning: 'Günaydın, {{name}}',
  afternoon: 'İyi günler, {{name}}',
  evening: 'İyi akşamlar, {{name}}',
  nextClass: 'Sıradaki ders · {{when}}',
  underWay: 'Ders başladı',
  noClass: 'Yaklaşan dersiniz yok',
  noClassHint: 'Size uyan bir saat seçin.',
  waitingHint: '{{when}} için talebiniz yanıt bekliyor.',
  sessionsLeft_one: 'seans kaldı',
  sessionsLeft_other: 'seans kaldı',
  noneLeft: 'Seansınız kalmadı. Yeni paket için stüdyoya ulaşın.',
  fewLeft_one: 'Yalnızca 1 seansınız kaldı. Yeni paket için stüdyoyla görüşün.',
  fewLeft_other: 'Yalnızca {{count}} seansınız kaldı. Yeni paket için stüdyoyla görüşün.',
  expiring_one: '1 seansınızın son günü {{date}}.',
  expiring_other: '{{count}} seansınızın son günü {{date}}.',
};

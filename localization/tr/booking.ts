import type { Translation } from '../dictionary';
import type * as en from '../en/booking';

export const booking: Translation<typeof en.booking> = {};

export const bookingErrors: Translation<typeof en.bookingErrors> = {
  noSessionsOrSeats: 'Seans hakkı ya da boş yer yok',
  noSessionsLeft: 'Kalan seans yok.',
  noPackageForDate: 'O gün geçerli ve seansı kalan bir paket yok.',
  classFull: 'Ders dolu.',
  memberBusy: 'Bu saat başka bir rezervasyonla çakışıyor.',
  alreadyBooked: 'Bu derste zaten yer ayrılmış.',
  studioClosed: 'Stüdyo o gün kapalı.',
  classCancelled: 'Ders iptal edildi.',
  cancellationNowLate: 'Ücretsiz iptal süresi az önce doldu.',
};

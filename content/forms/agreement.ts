import { FREE_CANCELLATION_HOURS } from '@/domain/booking/sessions';
import type { Localized } from '@/domain/localized';

export const AGREEMENT: Localized = {
  en: `1. Who this is between
This agreement is between the studio and the member who signs it. It covers the classes, private sessions and programs that the studio offers.

2. Packages
A package has a number of sessions, a price, and a first and a last day, all shown in the app. It is personal. Sessions that are unused after the last day lapse, unless the studio extends the package, for instance for illness or pregnancy.

3. Booking
A place is yours once the studio has approved your request. One session is then taken from your package, whether or not you attend.

4. Cancelling
Cancel at least ${FREE_CANCELLATION_HOURS} hours before the class and the session is returned. After that your place is freed, but the session stays used. If the studio cancels a class, the session is always returned. If it moves one, you may cancel free of charge until it starts.

5. Payment
The price is paid to the studio, at once or in the installments agreed, each by its due date. The app shows what has been paid and what is left.

6. Health and safety
Answer the health declaration truthfully and tell your instructor about anything new. Follow their guidance, use the equipment only as shown, and stop at once if you feel pain or dizziness. The studio may ask for a doctor's note before you take part.

7. In the studio
Please arrive on time: for your safety you may not be let in once the warm-up is over. Do not photograph or film other people without their permission.

8. Ending the membership
Either side may end this agreement in writing. Unused sessions and payments are then settled under consumer law, and nothing here limits your rights under it.

9. Changes
If the studio changes this agreement, you will be asked to read and sign the new version. A copy of each version that you signed stays in the app.`,
  tr: `1. Taraflar
Bu sözleşme, stüdyo ile sözleşmeyi imzalayan üye arasındadır. Stüdyonun sunduğu grup derslerini, özel dersleri ve programları kapsar.

2. Paketler
Her paketin seans sayısı, ücreti, ilk ve son günü uygulamada gösterilir. Paket kişiye özeldir. Stüdyo hastalık ya da hamilelik gibi bir nedenle süreyi uzatmadıkça, son günden sonra kalan seanslar kullanılamaz.

3. Rezervasyon
Talebiniz stüdyo tarafından onaylandığında yeriniz ayrılır. Derse katılsanız da katılmasanız da paketinizden bir seans düşülür.

4. İptal
Dersten en az ${FREE_CANCELLATION_HOURS} saat önce iptal ederseniz seansınız iade edilir. Daha geç iptallerde yeriniz boşaltılır, ancak seans kullanılmış sayılır. Dersi stüdyo iptal ederse seans her durumda iade edilir. Dersin saati değişirse, ders başlayana kadar ücretsiz iptal edebilirsiniz.

5. Ödeme
Ücret stüdyoya peşin ya da kararlaştırılan taksitlerle, en geç vade gününde ödenir. Ödenen ve kalan tutarlar uygulamada gösterilir.

6. Sağlık ve güvenlik
Sağlık beyanını doğru yanıtlayın ve yeni bir durumu eğitmeninize bildirin. Eğitmenin yönlendirmelerine uyun, aletleri yalnızca gösterildiği gibi kullanın; ağrı ya da baş dönmesi hissederseniz hemen durun. Stüdyo, derse katılmadan önce hekim raporu isteyebilir.

7. Stüdyoda
Lütfen zamanında gelin: güvenliğiniz için ısınma bittikten sonra derse alınmayabilirsiniz. İzinleri olmadan başkalarının fotoğrafını ya da videosunu çekmeyin.

8. Üyeliğin sona ermesi
Taraflardan her biri sözleşmeyi yazılı bildirimle sona erdirebilir. Kullanılmayan seanslar ve ödemeler tüketici mevzuatına göre hesaplanır; bu sözleşme o mevzuattan doğan haklarınızı sınırlamaz.

9. Değişiklikler
Stüdyo bu sözleşmeyi değiştirirse yeni sürümü okuyup imzalamanız istenir. İmzaladığınız her sürümün bir kopyası uygulamada saklanır.`,
};

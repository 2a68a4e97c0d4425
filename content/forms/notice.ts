import type { Localized } from '@/domain/localized';

export const NOTICE: Localized = {
  en: `Who is responsible
The studio is the controller of your personal data under Turkish Law No. 6698 on the Protection of Personal Data (KVKK). This notice tells you what it holds and why.

What we hold
Your name, date of birth, e-mail address and phone number; your health declaration and a picture of your signature; your packages, payments, bookings and attendance; your survey answers; and the meals, photos, water, programs and workouts that you choose to log. It is collected electronically, from what you and the studio's staff enter in the app.

Why, and on what legal ground
We use it to run your membership and classes (performance of our contract), to keep accounts (our legal duty), and to keep the app secure and improve our service (our legitimate interest). Your health declaration is used only with your explicit consent, which we ask for separately.

Who can see it
The studio's admins see your membership, payments, survey answers and signed forms. Instructors see your name, your bookings and requests with them, and how many sessions you have left. In the app, your food and workout logs are shown to you alone.

Who it is passed to
The app runs on Google's Firebase service, so your data is stored on servers outside Türkiye. Our mail provider handles the e-mails that we send you. Payment records may go to our accountant, and to public authorities where the law requires it.

How long we keep it
Until you delete your account, which you can do in Settings. Packages, installments, payments, invoices and a session history with no name in it are then kept for as long as tax and commercial law require.

Your rights
Under Article 11 of the law you may ask whether and why your data is processed and who has received it; have it corrected or erased, and have those recipients told; object to a result reached by automated means alone; and claim compensation for unlawful processing. Write to the studio, which answers within 30 days. You can also download your data in Settings.`,
  tr: `Veri sorumlusu
Stüdyo, 6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) kapsamında kişisel verilerinizin sorumlusudur. Bu metin hangi verilerin neden tutulduğunu açıklar.

İşlenen veriler
Adınız, doğum tarihiniz, e-posta adresiniz ve telefonunuz; sağlık beyanınız ve imzanızın görüntüsü; paketleriniz, ödemeleriniz, rezervasyonlarınız ve ders katılımınız; anket yanıtlarınız; kaydetmeyi seçtiğiniz öğünler, fotoğraflar, su, programlar ve antrenmanlar. Bu veriler, sizin ve stüdyo çalışanlarının uygulamaya girdiği bilgilerden elektronik ortamda toplanır.

Amaçlar ve hukuki sebepler
Verileriniz üyeliğinizi ve derslerinizi yürütmek (sözleşmenin ifası), muhasebe kayıtlarını tutmak (hukuki yükümlülük), uygulamanın güvenliğini sağlamak ve hizmetimizi geliştirmek (meşru menfaat) için işlenir. Sağlık beyanınız yalnızca ayrıca istediğimiz açık rızanızla işlenir.

Kimler görebilir
Stüdyo yöneticileri üyeliğinizi, ödemelerinizi, anket yanıtlarınızı ve imzalı formlarınızı görür. Eğitmenler adınızı, kendileriyle olan rezervasyon ve taleplerinizi ve kalan seans sayınızı görür. Beslenme ve antrenman kayıtlarınız uygulamada yalnızca size gösterilir.

Kimlere aktarılır
Uygulama Google’ın Firebase hizmeti üzerinde çalıştığından verileriniz Türkiye dışındaki sunucularda saklanır. Size gönderdiğimiz e-postaları e-posta sağlayıcımız iletir. Ödeme kayıtları mali müşavirimize ve yasanın gerektirdiği hallerde yetkili kurumlara aktarılabilir.

Saklama süresi
Verileriniz, Ayarlar’dan hesabınızı silene kadar saklanır. Sonrasında paketler, taksitler, ödemeler, faturalar ve ad içermeyen seans geçmişi, vergi ve ticaret mevzuatının gerektirdiği süre boyunca tutulur.

Haklarınız
Kanun’un 11. maddesi uyarınca verilerinizin işlenip işlenmediğini, neden işlendiğini ve kimlere aktarıldığını öğrenebilir; düzeltilmesini ya da silinmesini ve bunun aktarılan kişilere bildirilmesini isteyebilir; yalnızca otomatik yollarla varılan bir sonuca itiraz edebilir; hukuka aykırı işleme nedeniyle zararınızın giderilmesini talep edebilirsiniz. Stüdyoya yazılı başvurunuz en geç 30 gün içinde yanıtlanır. Verilerinizi Ayarlar’dan da indirebilirsiniz.`,
};

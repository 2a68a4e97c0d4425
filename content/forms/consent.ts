import type { Localized } from '@/domain/localized';

export const CONSENT: Localized = {
  en: `I consent to the studio storing and using the answers and notes in my health declaration, so that my classes can be planned safely. Only I and the studio's admins can read them in the app.

I can withdraw this consent at any time, by writing to the studio or by deleting my account in Settings.`,
  tr: `Derslerimin güvenle planlanabilmesi için sağlık beyanımdaki yanıt ve açıklamaların stüdyo tarafından saklanmasına ve kullanılmasına açık rıza veriyorum. Bunları uygulamada yalnızca ben ve stüdyo yöneticileri okuyabilir.

Bu rızayı dilediğim zaman, stüdyoya yazarak ya da Ayarlar’dan hesabımı silerek geri alabilirim.`,
};

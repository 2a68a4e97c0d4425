import type { Translation } from '../dictionary';
import type * as en from '../en/inbox';

export const inbox: Translation<typeof en.inbox> = {
  title: 'Gelen kutusu',
  bell: 'Bildirimler ve haberler',
  bellUnread: 'Bildirimler ve haberler, okunmamışlar var',
  views: { notifications: 'Bildirimler', news: 'Haberler' },
  unread: 'Okunmadı',
  markAllRead: 'Tümünü okundu işaretle',
  allRead: 'Tümü okundu olarak işaretlendi',
  open: 'Aç',
  empty: {
    title: 'Henüz bildirim yok',
    hint: 'Talepler, ders değişiklikleri ve stüdyo haberleri buraya gelir.',
    action: 'Haberlere göz at',
  },
  channels: { classes: 'Dersler ve talepler', news: 'Stüdyo haberleri' },
  permission: {
    askable: 'Dersleri, talepleri ve haberleri kaçırmamak için bildirimlere izin verin.',
    allow: 'İzin ver',
    denied: 'Bu telefonda bildirimler kapalı olduğu için hatırlatma alamazsınız.',
    deniedInBrowser:
      'Bu tarayıcıda bildirimler kapalı. Onları yalnızca Denge ekrandayken görürsünüz.',
  },
  reminder: {
    classSoon: { title: '{{title}} yaklaşıyor', body: '{{starts}} · {{instructor}}' },
    freeCancelEnds: {
      title: '{{title}}: geliyor musunuz?',
      body: '{{starts}}. Gelemeyecekseniz ücretsiz iptal için son zaman: {{deadline}}.',
    },
    studioTime: '{{when}} (stüdyo saati)',
  },
  message: {
    open: 'Bildirim gönder',
    about: '{{name}} bunu gelen kutusunda görür, ancak yanıtlayamaz.',
    title: 'Başlık',
    body: 'Mesaj',
    send: 'Gönder',
    sent: 'Bildirim gönderildi',
  },
};

import type { Translation } from '../dictionary';
import type * as en from '../en/media';

export const media: Translation<typeof en.media> = {
  camera: 'Kamera',
  gallery: 'Galeri',
  chooseVideo: 'Video seç',
  choosePdf: 'PDF seç',
  remove: 'Kaldır: {{label}}',
  attached: 'Dosya eklendi',
  preparing: 'Dosya hazırlanıyor…',
  uploading: 'Yükleniyor… %{{percent}}',
  picture: { none: 'Henüz fotoğraf yok', limit: 'En fazla {{megabytes}} MB' },
  video: { none: 'Henüz video yok', limit: 'MP4 veya MOV, en fazla {{megabytes}} MB' },
  pdf: { none: 'Henüz dosya yok', limit: 'PDF, en fazla {{megabytes}} MB' },
  denied: {
    camera: 'Denge kameraya erişemiyor. Telefonunuzun ayarlarından izin verebilirsiniz.',
    gallery: 'Denge fotoğraflarınıza erişemiyor. Telefonunuzun ayarlarından izin verebilirsiniz.',
  },
};

export const mediaErrors: Translation<typeof en.mediaErrors> = {
  fileTooLarge: 'Bu dosya çok büyük. En fazla {{megabytes}} MB olan bir dosya seçin.',
  fileKindRefused: 'Bu tür bir dosya burada kullanılamaz.',
  fileMissing: 'Dosya artık yerinde değil. Lütfen yeniden ekleyin.',
  pictureUnreadable: 'Bu dosya fotoğraf olarak açılamadı. Lütfen JPEG veya PNG seçin.',
  videoUnreadable: 'Bu dosya video olarak açılamadı. Lütfen MP4 veya MOV seçin.',
  pdfUnreadable: 'Bu dosya PDF değil ya da bozuk. Lütfen başka bir dosya seçin.',
  uploadUnfinished: 'Dosya henüz yüklenmedi. Yüklemeyi tamamlayın ya da dosyayı kaldırın.',
};

import type { Translation } from '../translation';

export const attachments: Translation<'attachments'> = {
  attach: 'Ekle',
  menu: {
    camera: 'Kamera',
    library: 'Galeri',
    file: 'Dosya',
    poll: 'Anket',
    sizeLimit: 'Dosyalar en fazla {{size}} olabilir',
  },
  permission: {
    camera: {
      title: 'Kameraya izin ver',
      text: 'Fotoğraf çekmek için telefonunun ayarlarından Earshot’a kamera izni ver.',
    },
    microphone: {
      title: 'Mikrofona izin ver',
      text: 'Sesli mesaj kaydetmek için telefonunun ayarlarından Earshot’a mikrofon izni ver.',
    },
  },
  preparing: 'Hazırlanıyor…',
  openFile: '{{fileName}} dosyasını aç',
  openPhoto: 'Fotoğrafı aç',
  photoUnreadable: 'Bu fotoğraf açılamıyor',
  transfer: {
    sending: 'Gönderiliyor',
    receiving: 'Alınıyor',
    progress: '{{transferredSize}} / {{size}}',
    waiting: 'Bekleniyor…',
    paused: 'Duraklatıldı, menzil dışında',
    failed: 'Aktarılamadı',
    damaged: 'Aktarılamadı. Tekrar göndermesini iste.',
    storageFull: 'Yer kalmadı. Yer açıp tekrar göndermesini iste.',
    missing: 'Artık bu telefonda yok',
  },
  preview: {
    title: 'Kime: {{name}}',
    position: 'Fotoğraf {{number}} / {{total}}',
    caption: 'Açıklama',
    add: 'Fotoğraf ekle',
    remove: 'Bu fotoğrafı çıkar',
    send_one: 'Fotoğrafı gönder',
    send_other: 'Fotoğrafları gönder',
  },
};

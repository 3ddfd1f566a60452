import type { Translation } from '../translation';

export const voice: Translation<'voice'> = {
  record: 'Sesli mesaj kaydet',
  recording: 'Kaydediliyor',
  slideToCancel: 'İptal için kaydır',
  stop: 'Kaydı durdur',
  discard: 'Kaydı sil',
  send: 'Sesli mesajı gönder',
  holdHint: 'Kaydetmek için basılı tut, göndermek için bırak',
  tooShort: 'Çok kısa oldu. Kaydetmek için basılı tut, göndermek için bırak.',
  discarded: 'Kayıt silindi',
  draft: {
    interrupted: 'Kayıt yarıda kesildi.',
    timeLimit: '10 dakikalık süre doldu.',
    text: 'Gönder ya da sil.',
  },
  play: 'Sesli mesajı oynat',
  pause: 'Sesli mesajı duraklat',
  position: 'Oynatma konumu',
  speed: 'Oynatma hızı',
  rate: '{{rate}}×',
};

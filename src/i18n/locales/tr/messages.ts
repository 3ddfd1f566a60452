import type { Translation } from '../translation';

export const messages: Translation<'messages'> = {
  deleted: 'Mesaj silindi',
  kind: {
    text: 'Mesaj',
    photo: 'Fotoğraf',
    voice: 'Sesli mesaj',
    file: 'Dosya',
    poll: 'Anket',
    system: 'Grup güncellemesi',
  },
  status: {
    queued: 'Sırada',
    sent: 'Gönderildi',
    delivered: 'Teslim edildi',
    read: 'Okundu',
    failed: 'Gönderilemedi',
  },
  systemEvent: {
    created: { own: 'Grubu oluşturdun', peer: '{{senderName}} grubu oluşturdu' },
    left: { own: 'Gruptan ayrıldın', peer: '{{senderName}} gruptan ayrıldı' },
    renamed: {
      own: 'Grubun adını “{{groupName}}” olarak değiştirdin',
      peer: '{{senderName}} grubun adını “{{groupName}}” olarak değiştirdi',
    },
    descriptionChanged: { own: 'Açıklamayı değiştirdin', peer: '{{senderName}} açıklamayı değiştirdi' },
    adminChanged: { own: 'Artık yönetici sensin', peer: '{{senderName}} artık yönetici' },
    added: {
      own_one: '{{names}} adlı kişiyi ekledin',
      own_other: '{{names}} adlı kişileri ekledin',
      peer_one: '{{senderName}}, {{names}} adlı kişiyi ekledi',
      peer_other: '{{senderName}} şu kişileri ekledi: {{names}}',
      you: '{{senderName}} seni ekledi',
    },
    removed: {
      own_one: '{{names}} adlı kişiyi çıkardın',
      own_other: '{{names}} adlı kişileri çıkardın',
      peer_one: '{{senderName}}, {{names}} adlı kişiyi çıkardı',
      peer_other: '{{senderName}} şu kişileri çıkardı: {{names}}',
      you: '{{senderName}} seni gruptan çıkardı',
    },
  },
};

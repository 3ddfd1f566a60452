import type { Translation } from '../translation';

export const chats: Translation<'chats'> = {
  title: 'Sohbetler',
  newChat: 'Yeni sohbet',
  newGroup: 'Yeni grup',
  settings: 'Ayarlar',
  empty: {
    title: 'Henüz sohbet yok — yakınındakileri bul.',
    text: 'Yanındaki bir arkadaşından Earshot’ı açmasını iste.',
  },
  summary: {
    nobody: 'Şu an yakınında kimse yok',
    nearby_one: 'Yakınında {{count}} kişi var',
    nearby_other: 'Yakınında {{count}} kişi var',
    connected_one: '{{count}} bağlı',
    connected_other: '{{count}} bağlı',
  },
  row: {
    hiddenPreview: 'Mesaj',
    draft: 'Taslak',
    group: 'Grup',
    locked: 'Kilitli',
    queued_one: '{{count}} sırada',
    queued_other: '{{count}} sırada',
  },
};

import type { Translation } from '../translation';

export const search: Translation<'search'> = {
  close: 'Aramayı kapat',
  chats: 'Sohbetler',
  messages: 'Mesajlar',
  noResults: {
    title: 'Sonuç yok',
    text: 'Eşleşen bir ad ya da mesaj yok. Yazımı kontrol et veya daha az kelime dene.',
  },
  tryAnotherName: 'Yazımı kontrol et ya da başka bir ad dene.',
  lockedChats: 'Kilitli sohbetlerdeki mesajlar aranmaz.',
};

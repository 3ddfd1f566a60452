import type { Translation } from '../translation';

export const chat: Translation<'chat'> = {
  edited: 'düzenlendi',
  forwarded: 'İletildi',
  readMore: 'Devamını oku',
  quoteUnavailable: 'Asıl mesaj bu telefonda yok',
  header: {
    chatInfo: 'Sohbet bilgisi',
    groupInfo: 'Grup bilgisi',
    outOfRange: 'Menzil dışında — mesajlar sıraya alınır',
    connectedCount_one: '{{connectedCount}}/{{count}} kişi bağlı',
    connectedCount_other: '{{connectedCount}}/{{count}} kişi bağlı',
    onlyMember: 'Yalnızca sen',
    notMember: 'Üye değilsin',
  },
  pins: {
    single: 'Sabitlenen mesaj',
    position: 'Sabitlenen mesaj {{position}}/{{total}}',
  },
  queue: {
    count_one: '{{formattedCount}} mesaj sırada.',
    count_other: '{{formattedCount}} mesaj sırada.',
    outOfRange_one: '{{names}} yakınındayken ve ikinizde de Earshot açıkken gönderilir.',
    outOfRange_other: '{{names}} yakınındayken ve ikinizde de Earshot açıkken gönderilir.',
    inRange_one: '{{names}} ile bağlantı kurulunca gönderilir.',
    inRange_other: '{{names}} ile bağlantı kurulunca gönderilir.',
    group: '{{names}} yakınına gelip Earshot’ı açınca gönderilir.',
    otherPeople_one: '{{count}} kişi daha',
    otherPeople_other: '{{count}} kişi daha',
  },
  empty: {
    title: 'Henüz mesaj yok',
    direct: '{{name}} ile sohbeti sen başlat. İnternete gerek yok.',
    group: 'Mesajlar internet olmadan, senin telefonundan doğrudan her üyeye gider.',
  },
  list: {
    unread_one: '{{formattedCount}} okunmamış mesaj',
    unread_other: '{{formattedCount}} okunmamış mesaj',
    jumpToLatest: 'Son mesaja git',
  },
  bubble: {
    quote: '{{name}} adlı kişiye yanıt: {{text}}',
    ownQuote: 'senin mesajına yanıt: {{text}}',
    showOriginal: 'Asıl mesajı göster',
  },
  composer: {
    message: 'Mesaj',
    replyingTo: 'Yanıt: {{name}}',
    replyingToSelf: 'Kendine yanıt',
    cancelReply: 'Yanıttan vazgeç',
    editing: 'Mesajı düzenle',
    cancelEdit: 'Düzenlemeden vazgeç',
    tooLong: 'Bu mesaj çok uzun.',
    tooLongHint: 'Kısalt ya da parça parça gönder.',
  },
  readOnly: {
    blocked: '{{name}} adlı kişiyi engelledin.',
    removed: 'Bu gruptan çıkarıldığın için mesaj gönderemezsin.',
    left: 'Bu gruptan ayrıldığın için mesaj gönderemezsin.',
  },
};

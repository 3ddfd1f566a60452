import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: 'Ayarlar',
  name: {
    change: 'Adını değiştir',
    note: 'Yakındakiler seni bu adla görür. Yeni adın, tanıdıklarına bir sonraki bağlantıda ulaşır.',
  },
  nearby: {
    heading: 'Yakındakiler',
    visible: 'Görünür ol',
    visibleOn: 'Yakındakiler seni davet edebilir',
    visibleOff: 'Gizlisin ama davet gönderebilirsin',
    autoReconnect: 'Otomatik bağlan',
    autoReconnectOn: 'Tanıdıkların için davet gerekmez',
    autoReconnectOff: 'Her bağlantıyı sen onaylarsın',
  },
  privacy: {
    heading: 'Gizlilik',
    readReceipts: 'Okundu bilgisi',
    readReceiptsOn: 'Mesajların okunduğu görünür',
    readReceiptsOff: 'Ne sen görürsün ne de onlar',
    hidePreviews: 'Önizlemeyi gizle',
    hidePreviewsNote: 'Sohbet listesinde ve bildirimlerde',
    appLockNote: 'Yüz, parmak izi ya da şifre',
  },
  display: {
    heading: 'Ekran',
    language: 'Dil',
    appearance: 'Görünüm',
    themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
    systemThemeNote: 'Telefonunun ayarına uyar',
  },
  data: {
    heading: 'Verilerin',
  },
  about: {
    title: 'Earshot veri toplamaz',
    text: 'Hesap yok, sunucu yok, takip yok. Mesajlar telefondan telefona şifreli gider ve yalnızca sohbetteki telefonlarda saklanır.',
    version: 'Sürüm {{version}}',
  },
  blocked: {
    title: 'Engellenenler',
    emptyTitle: 'Kimseyi engellemedin',
    emptyText: 'Birini sohbet bilgisinden ya da gönderdiği davetten engelleyebilirsin.',
    note: 'Engellediğin kişiler sana davet ya da mesaj gönderemez, Yakındakiler’de görünmez. Onlara haber verilmez.',
    block: 'Engelle',
    blockPerson: '{{name}} adlı kişiyi engelle',
    confirmTitle: '{{name}} engellensin mi?',
    confirmText:
      'Bağlantınız hemen kesilir. Yakındakiler’de görünmez; gruplarda bile aranızda davet ya da mesaj gidip gelmez. Ona haber verilmez.',
    unblock: 'Engeli kaldır',
    unblockPerson: '{{name}} adlı kişinin engelini kaldır',
    unblocked: '{{name}} adlı kişinin engeli kaldırıldı',
    status: 'Engellendi',
  },
  chatInfo: {
    title: 'Sohbet bilgisi',
    autoReconnectOn: 'Davet gerekmeden bağlanır',
    autoReconnectOff: 'Yalnızca sen dokununca bağlanır',
    autoReconnectDisabled: 'Ayarlar’da herkes için kapalı',
    idsHeading: 'Kimliği doğrula',
    idsNote:
      'Bunları {{name}} ile karşılaştır. İki telefonda da aynı iki kimlik görünüyorsa gerçekten birbirinizle yazışıyorsunuz.',
    copyId: 'Kimliği kopyalar',
    idCopied: 'Kimlik kopyalandı',
  },
  clearChat: {
    action: 'Sohbeti temizle',
    title: 'Sohbet temizlensin mi?',
    text: 'Mesajlar, fotoğraflar ve dosyalar bu telefondan silinir; sırada bekleyen mesajların iptal edilir. Başkalarındaki kopyalar kalır.',
    queued_one: 'Sırada bekleyen {{count}} mesaj gönderilmeyecek.',
    queued_other: 'Sırada bekleyen {{count}} mesaj gönderilmeyecek.',
    done: 'Sohbet temizlendi',
  },
};

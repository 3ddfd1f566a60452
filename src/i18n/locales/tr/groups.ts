import type { Translation } from '../translation';

export const groups: Translation<'groups'> = {
  memberCount_one: '{{count}} üye',
  memberCount_other: '{{count}} üye',
  admin: 'Yönetici',
  picker: {
    sections: { known: 'Tanıdıkların', new: 'Yakındaki yeni kişiler' },
    inviteNote: 'Yeni kişilere önce davet gider; kabul edince seçilirler.',
    choosePeople_one: '{{count}} kişi seç',
    choosePeople_other: 'En fazla {{count}} kişi seç',
    selected: '{{selectedCount}}/{{capacity}} kişi seçildi',
    nobody: {
      title: 'Henüz eklenecek kimse yok',
      text: 'Yakınındakiler Earshot’ı açınca burada görünür.',
      allAddedText: 'Tanıdığın herkes bu grupta. Yakınındaki yeni kişiler Earshot’ı açınca burada görünür.',
    },
    noResults: { title: 'Kimse bulunamadı' },
  },
  form: {
    name: 'Grup adı',
    namePlaceholder: 'Bir ad yaz',
    nameRequired: 'Gruba bir ad ver',
    description: 'Açıklama',
    descriptionPlaceholder: 'İsteğe bağlı',
  },
  create: {
    title: 'Yeni grup',
    next: 'İleri',
    detailsTitle: 'Gruba ad ver',
    action: 'Grubu oluştur',
    note: 'Yönetici sen olacaksın. Menzil dışındakiler grubu bir sonraki karşılaşmanızda görür.',
    unanswered: '{{names}} henüz yanıt vermedi. Grubu şimdi oluşturursan sonradan ekleyebilirsin.',
  },
  edit: {
    title: 'Grubu düzenle',
    note: 'Menzil dışındaki üyeler değişikliği bir sonraki karşılaşmanızda görür.',
  },
  add: { title: 'Kişi ekle', action: 'Ekle', done: 'Gruba eklendi' },
  adminOnly: {
    title: 'Düzenleme yetkin yok',
    text: 'Grubu yalnızca yönetici düzenleyebilir, yeni kişileri de o ekler.',
  },
  info: {
    addDescription: 'Açıklama ekle',
    showAll: 'Tüm üyeleri göster',
    full: 'Bu grup dolu. Yeni birini eklemek için önce bir üyeyi çıkar.',
    staleMembers: 'Bu liste artık güncellenmiyor.',
    blockedNote: 'Engellediğin kişilerle bu grupta bile birbirinizin mesajlarını almazsınız.',
    left: {
      title: 'Bu gruptan ayrıldın.',
      text: 'Menzil dışındakiler bunu bir sonraki karşılaşmanızda öğrenir.',
    },
    removed: { title: 'Bu gruptan çıkarıldın.', text: 'Eski mesajları yine de okuyabilirsin.' },
    noAdmin: {
      title: 'Şu an yönetici yok.',
      text: '{{name}} yöneticiliği devretmeden ayrıldı. Yazışabilirsiniz ama onun telefonu görevi devredene kadar grubu kimse değiştiremez.',
    },
  },
  member: { message: '{{name}} ile yazış' },
  remove: {
    action: 'Gruptan çıkar',
    title: '{{name}} gruptan çıkarılsın mı?',
    text: 'Eski mesajlar onda kalır ama yeni mesaj gönderip alamaz. Menzil dışındakiler bunu sonra öğrenir.',
    confirm: 'Çıkar',
  },
  leave: {
    action: 'Gruptan ayrıl',
    title: 'Gruptan ayrılmak istiyor musun?',
    text: 'Eski mesajlar sende kalır ama yeni mesaj gönderip alamazsın. Seni yalnızca yönetici geri ekleyebilir.',
    lastMemberText: 'Son üye sensin, ayrılınca grup sona erer. Mesajlar sende kalır.',
    successorTitle: 'Yeni yönetici {{name}} olacak.',
    successorText: 'Her üye bunu bir sonraki karşılaşmanızda öğrenir.',
    confirm: 'Ayrıl',
  },
  delete: {
    action: 'Sohbeti sil',
    title: 'Sohbet silinsin mi?',
    text: 'Grup; mesajları, fotoğrafları ve dosyalarıyla birlikte bu telefondan silinir. Başkalarındaki kopyalar kalır.',
    confirm: 'Sil',
  },
};

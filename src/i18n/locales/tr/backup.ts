import type { Translation } from '../translation';

export const backup: Translation<'backup'> = {
  chatCount_one: '{{formattedCount}} sohbet',
  chatCount_other: '{{formattedCount}} sohbet',
  messageCount_one: '{{formattedCount}} mesaj',
  messageCount_other: '{{formattedCount}} mesaj',
  keepOpen: 'Bitene kadar Earshot’ı açık tut.',
  passphrase: {
    label: 'Parola',
    show: 'Parolayı göster',
    hide: 'Parolayı gizle',
    required: 'Bir parola gir',
  },
  file: {
    encrypted: 'Parolayla korunuyor',
    notEncrypted: 'Parolasız',
  },
  create: {
    title: 'Yedekle',
    heading: 'Sohbetlerinin bir kopyasını sakla',
    protection: 'Koruma',
    usePassphrase: 'Parola kullan',
    confirmation: 'Parola (tekrar)',
    hint: 'İpucu (istersen)',
    tooShort: 'En az {{minLength}} karakter kullan',
    confirmationRequired: 'Parolayı bir kez daha gir',
    mismatch: 'Parolalar aynı değil',
    containsPassphrase: 'İpucunda parolanın kendisi olamaz',
    passphraseNote: 'Parola olmadan bu yedeği sen dahil kimse açamaz. İpucu gizli tutulmaz.',
    unprotectedWarning: 'Dosyaya ulaşan herkes sohbetlerini okuyabilir ve senin adına yazışabilir.',
    cloudNote:
      'Telefonunun bulut yedeği Earshot’ı kapsamaz. Sohbetlerini ve kimliğini yalnızca bir yedek dosyasıyla geri getirebilirsin.',
    submit: 'Yedek oluştur',
    authenticate: 'Sohbetlerini yedeklemek için kilidi aç',
    phases: {
      key: 'Yedeğin korumaya alınıyor…',
      messages: 'Mesajlar ekleniyor…',
      media: 'Fotoğraf ve dosyalar ekleniyor…',
    },
    leave: {
      title: 'Yedek almadan çıkılsın mı?',
      text: 'Bu yedek henüz kaydedilmedi. Şimdi çıkarsan silinir.',
      cancel: 'Burada kal',
    },
  },
  result: {
    unsaved: {
      title: 'Yedeğin hazır',
      text: 'Henüz kaydedilmedi. Nerede saklayacağını seç; internete gerek yok.',
    },
    shared: {
      title: 'Yerine ulaştı mı?',
      text: 'Earshot dosyanın kaydedilip kaydedilmediğini bilemez. Bu ekrandan çıkmadan önce yerine ulaştığından emin ol.',
    },
    saved: {
      title: 'Yedek kaydedildi',
      text: 'Telefonun kaybolabilir; yedeğin bir kopyasını başka bir yerde de sakla.',
    },
    save: 'Klasöre kaydet',
    saveFailed: 'Yedek kaydedilemedi. Başka bir klasör seç.',
  },
  restore: {
    title: 'Geri yükle',
    heading: 'Sohbetlerini geri getir',
    text: 'Bir Earshot yedek dosyası seç. Sen içeriğini görüp onaylayana kadar bu telefonda hiçbir şey değişmez.',
    chooseFile: 'Dosya seç',
    chooseAnotherFile: 'Başka dosya seç',
    passphraseHeading: 'Parolanı gir',
    checkingHeading: 'Yedeğin kontrol ediliyor',
    hint: 'İpucu: {{hint}}',
    wrongPassphrase: 'Parola yanlış. Kontrol edip tekrar dene.',
    submit: 'Yedeği aç',
    authenticate: 'Yedeği geri yüklemek için kilidi aç',
    phases: {
      key: 'Parola doğrulanıyor…',
      messages: 'Mesajlar kontrol ediliyor…',
      media: 'Fotoğraf ve dosyalar kontrol ediliyor…',
    },
  },
  confirm: {
    heading: 'Bu yedek geri yüklensin mi?',
    createdAt: 'Yedek tarihi: {{date}}, {{time}}',
    replacesTitle: 'Yedek, bu telefondaki tüm Earshot verilerinin yerini alır:',
    replacesText: '{{chats}}, {{messages}}, ayarların ve {{name}} adlı kimliğin.',
    consequences: 'Geri yüklemeden önce',
    newerChanges: 'Yedekten sonraki mesajlar ve grup değişiklikleri geri gelmez.',
    groups: 'Grup yöneticisinin seni yeniden eklemesi gerekebilir.',
    oldPhone: 'Bu yedeği başka bir telefonda aldıysan o telefonda Earshot’ı artık kullanmamalısın.',
    restore: 'Yedeği geri yükle',
    replace: 'Sil ve geri yükle',
  },
  failure: {
    notABackup: {
      title: 'Bu bir Earshot yedeği değil',
      text: 'Yedekle ekranından kaydettiğin dosyayı seç. Adını değiştirmediysen “Earshot” ile başlar.',
    },
    damaged: {
      title: 'Bu yedek bozuk',
      text: 'Dosya eksik ya da sonradan değiştirilmiş. Bu telefona yeniden kopyala veya başka bir yedek seç.',
    },
    tooNew: {
      title: 'Bu yedek için Earshot’ı güncelle',
      text: 'Yedek daha yeni bir sürümle alınmış. Earshot’ı güncelleyip tekrar dene.',
    },
    unsafePath: {
      title: 'Bu yedek güvenli değil',
      text: 'Earshot’ın depolama alanı dışındaki bir dosyayı gösteriyor. Başka bir yedek seç.',
    },
    entryTooLarge: {
      title: 'Bu yedek güvenli değil',
      text: 'İçindeki bir dosya, yedekte belirtilenden daha büyük. Başka bir yedek seç.',
    },
    storageFull: {
      title: 'Yeterli yer yok',
      text: 'Telefonunda bu yedek için yer kalmadı. Biraz yer açıp tekrar dene.',
    },
    unexpected: {
      title: 'Bir şeyler ters gitti',
      text: 'Earshot işlemi bitiremedi. Tekrar dene.',
    },
    unchanged: 'Bu telefonda hiçbir şey değişmedi.',
  },
  delete: {
    title: 'Tüm veriler silinsin mi?',
    text: 'Sohbetlerin, fotoğrafların, dosyaların, sırada bekleyen mesajların, kişilerin, ayarların ve kimliğin bu telefondan silinir. Bu işlem geri alınamaz.',
    note: 'Mesajlarının başkalarındaki kopyaları ve kaydettiğin yedek dosyaları silinmez.',
    action: 'Tüm verileri sil',
    confirm: 'Her şeyi sil',
    authenticate: 'Tüm verileri silmek için kilidi aç',
  },
};

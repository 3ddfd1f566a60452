import type { Translation } from '../translation';

export const onboarding: Translation<'onboarding'> = {
  title: 'Yakındaki kişilerle sohbet et',
  introduction: {
    ios: 'Telefondan telefona, doğrudan Wi-Fi ile.\nİnternet, hesap ya da numara gerekmez.',
    android: 'Telefondan telefona, Wi-Fi ve Bluetooth ile.\nİnternet, hesap ya da numara gerekmez.',
  },
  permission: {
    ios: 'Birazdan telefonun, diğer iPhone’ları bulmak için yerel ağ izni isteyecek. Android telefonlara ulaşamaz. Uçak modunda bile Wi-Fi açık kalsın.',
    android:
      'Birazdan telefonun, diğer Android telefonları bulmak için yakındaki cihazlar ve konum izni isteyecek. iPhone’lara ulaşamaz. Earshot, konumunu asla okumaz.',
  },
  illustration: { question: 'Çekmiyor mu?', answer: 'Buradayım 👋' },
  nameLabel: 'Adın',
  namePlaceholder: 'Görünecek adın',
  nameRequired: 'Seni tanıyabilmeleri için bir ad yaz',
  nameTooLong: 'Bu ad çok uzun. En fazla {{maxLength}} karakter kullan.',
  restore: 'Yedekten geri yükle',
};

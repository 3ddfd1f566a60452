import type { Translation } from '../translation';

export const startup: Translation<'startup'> = {
  storageUnavailable: {
    title: 'Sohbetlerin açılamıyor',
    text: 'Hiçbir şey silinmedi. Telefonunu yeniden başlatıp tekrar dene.',
  },
  storageFull: {
    title: 'Telefonunda yer kalmadı',
    text: 'Sohbetlerini açmak için biraz boş alan gerekiyor. Yer açıp tekrar dene.',
  },
  databaseTooNew: {
    title: 'Earshot’ı güncelle',
    text: 'Sohbetlerin daha yeni bir sürümle kaydedilmiş. Hepsi yerinde duruyor, güncelleyince yeniden açılacak.',
  },
  identityKeyMissing: {
    title: 'Kimlik anahtarın bulunamadı',
    text: 'Bu anahtar olmadan diğer telefonlar seni tanıyamaz. Telefonunu yeniden başlatıp tekrar dene.',
  },
  unexpected: {
    title: 'Bir şeyler ters gitti',
    text: 'Sohbetlerin ve sırada bekleyen mesajların hâlâ bu telefonda.',
  },
};

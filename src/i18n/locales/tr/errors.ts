import type { Translation } from '../translation';

export const errors: Translation<'errors'> = {
  unexpected: 'Bir şeyler ters gitti. Tekrar dene.',
  storageUnavailable: 'Earshot, depolama alanını açamıyor',
  databaseTooNew: 'Bu veriler için Earshot’ın daha yeni bir sürümü gerekiyor',
  identityKeyMissing: 'Earshot kimliğinin anahtarı bulunamadı',
  storageFull: 'Telefonunda yer kalmadı. Biraz yer açıp tekrar dene.',
  storageFullInBackground: 'Telefonunda yer kalmadı. Mesaj alabilmek için biraz yer aç.',
  invalidInput: 'Girdiklerini kontrol edip tekrar dene',
  textTooLong: 'Bu metin çok uzun',
  chatReadOnly: 'Bu sohbete bir şey gönderemezsin',
  messageUnavailable: 'Bu mesaj artık yok',
  noRecipients: 'Bu mesajı alacak kimse kalmadı',
  fileTooLarge: 'Dosya 15 MB sınırını aşıyor',
  fileMissing: 'Bu dosya artık telefonunda yok',
  imageUnreadable: 'Bu fotoğraf açılamıyor. Başka bir tane seç.',
  notGroupAdmin: 'Bu grubu yalnızca yönetici değiştirebilir',
  groupFull: 'Bir grupta en fazla 64 üye olabilir',
};

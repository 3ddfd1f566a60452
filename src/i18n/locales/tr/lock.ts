import type { Translation } from '../translation';

export const lock: Translation<'lock'> = {
  app: {
    title: 'Earshot kilitli',
    text: 'Sohbetlerini görmek için kilidi aç.',
    prompt: 'Earshot’ın kilidini aç',
    toggle: 'Uygulama kilidi',
    disablePrompt: 'Uygulama kilidini kaldır',
  },
  chat: {
    title: 'Bu sohbet kilitli',
    text: 'Mesajları görmek için kilidi aç.',
    prompt: 'Bu sohbetin kilidini aç',
    toggle: 'Bu sohbeti kilitle',
    disablePrompt: 'Bu sohbetin kilidini kaldır',
  },
  unlock: 'Kilidi aç',
  failed: 'Telefonun sen olduğunu doğrulayamadı. Tekrar dene ya da telefon şifreni kullan.',
  cancelled: 'Hazır olduğunda “Kilidi aç”a dokun.',
  noCredential: {
    title: 'Telefonunda şifre yok',
    text: 'Şifre olmadan Earshot sen olduğunu doğrulayamaz. Telefonunun ayarlarından şifre belirlersen kilit yeniden çalışır.',
    action: 'Kilitsiz devam et',
  },
  passcodeRequired: 'Kilit kullanmak için önce telefonunun ayarlarından bir şifre belirle.',
  stillEnabled: 'Sen olduğunu doğrulamadan kilit kaldırılamaz.',
};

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
  failed: 'Doğrulanamadı. Tekrar dene.',
  cancelled: 'Hazır olduğunda kilidi aç.',
  noCredential: {
    title: 'Telefonunda şifre yok',
    text: 'Kilidin yeniden çalışması için ayarlardan bir şifre belirle.',
    action: 'Kilitsiz aç',
  },
  passcodeRequired: 'Kilit kullanmak için önce telefonunun ayarlarından bir şifre belirle.',
  stillEnabled: 'Kilidi kaldırmak için sen olduğunu doğrula.',
};

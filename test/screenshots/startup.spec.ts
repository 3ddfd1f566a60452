import { STARTUP_FAILURES } from '../../dev/preview/device-host';
import { expect, test } from '../e2e/helpers/fixtures';
import { capturePhone, formatKebabCase } from './helpers/capture-phone';

test('startup failures', async ({ openPhone, consoleErrors, t }) => {
  const phone = await openPhone('fresh-install');
  await phone.setStartupFailure('storageUnavailable');
  await phone.restart();
  await phone.getButton(t('backup.delete.action')).click();
  await capturePhone(phone, 'startup-delete-all-data');
  await phone.getButton(t('common.cancel')).click();
  consoleErrors.splice(0);

  for (const failure of STARTUP_FAILURES) {
    await phone.setStartupFailure(failure);
    await phone.getButton(t('common.tryAgain')).click();
    await expect(phone.getText(t(`startup.${failure}.title`))).toBeVisible();
    await capturePhone(phone, `startup-${formatKebabCase(failure)}`);
    expect(consoleErrors.splice(0)).toEqual([expect.stringContaining(`startupFailure is ${failure}`)]);
  }
});

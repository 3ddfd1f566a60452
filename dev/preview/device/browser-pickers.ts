import type { Pickers } from '@/platform/interfaces';
import type { FakeDevice } from '../../fakes/fake-device';
import type { DeviceHost } from '../device-host';
import { importImage } from './browser-images';

export function createBrowserPickers({ fileSystem, permissions }: FakeDevice, host: DeviceHost): Pickers {
  return {
    async takePhoto() {
      permissions.assertGranted('camera');
      const [file] = await host.pickFiles({ source: 'camera', selectionLimit: 1 });
      return file ? importImage(fileSystem, file) : null;
    },
    async pickPhotos(selectionLimit) {
      const files = await host.pickFiles({ source: 'library', selectionLimit });
      return Promise.all(files.map((file) => importImage(fileSystem, file)));
    },
    async pickFile() {
      const [file] = await host.pickFiles({ source: 'files', selectionLimit: 1 });
      return file ? { uri: fileSystem.writeCacheFile(file.bytes), name: file.name, mime: file.mime } : null;
    },
  };
}

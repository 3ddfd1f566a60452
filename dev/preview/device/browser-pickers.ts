import type { ImageFile, Pickers } from '@/platform/interfaces';
import type { FakeDevice } from '../../fakes/fake-device';
import type { ExternalFile } from '../../fakes/fake-sharing';
import type { DeviceHost } from '../device-host';
import { decodeImage } from './browser-images';

export function createBrowserPickers({ fileSystem, permissions }: FakeDevice, host: DeviceHost): Pickers {
  async function importImage({ bytes }: ExternalFile): Promise<ImageFile> {
    const { width, height } = await decodeImage(bytes);
    return { uri: fileSystem.writeCacheFile(bytes, '.jpg'), width, height };
  }

  return {
    async takePhoto() {
      permissions.assertGranted('camera');
      const [file] = await host.pickFiles({ source: 'camera', selectionLimit: 1 });
      return file ? importImage(file) : null;
    },
    async pickPhotos(selectionLimit) {
      const files = await host.pickFiles({ source: 'library', selectionLimit });
      return Promise.all(files.map(importImage));
    },
    async pickFile() {
      const [file] = await host.pickFiles({ source: 'files', selectionLimit: 1 });
      return file ? { uri: fileSystem.writeCacheFile(file.bytes), name: file.name, mime: file.mime } : null;
    },
  };
}

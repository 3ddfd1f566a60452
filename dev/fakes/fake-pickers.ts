import type { ImageFile, ImageSize, PickedFile, Pickers } from '@/platform/interfaces';
import type { FakeFileSystem } from './fake-file-system';
import { createFakeImageBytes } from './fake-image-encoder';
import type { FakePermissions } from './fake-permissions';
import type { ExternalFile } from './fake-sharing';

/** Each result is used once. A picker without a result is cancelled. */
export class FakePickers implements Pickers {
  /** The result of the next `pickPhotos` or `takePhoto`. */
  nextPhotos: ImageSize[] = [];
  nextFile: ExternalFile | null = null;
  /** Runs while a picker is open, for example to report the app as in the background. */
  onOpen: () => void | Promise<void> = () => {};

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly permissions: FakePermissions,
  ) {}

  async takePhoto(): Promise<ImageFile | null> {
    this.permissions.assertGranted('camera');
    const [photo] = await this.pickPhotos(1);
    return photo ?? null;
  }

  async pickPhotos(selectionLimit: number): Promise<ImageFile[]> {
    await this.onOpen();
    const sizes = this.nextPhotos.slice(0, selectionLimit);
    this.nextPhotos = [];
    return sizes.map((size) => ({
      ...size,
      uri: this.fileSystem.writeCacheFile(createFakeImageBytes(size), '.jpg'),
    }));
  }

  async pickFile(): Promise<PickedFile | null> {
    await this.onOpen();
    const file = this.nextFile;
    this.nextFile = null;
    return file && { uri: this.fileSystem.writeCacheFile(file.bytes), name: file.name, mime: file.mime };
  }
}

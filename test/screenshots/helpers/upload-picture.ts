import type { ImageSize } from '@/platform/interfaces';
import type { Phone } from '../../e2e/helpers/phone';

/** Answers the photo picker with a picture of `size`. Its grain makes the JPEG as large as a real photo's. */
export async function uploadPicture(phone: Phone, size: ImageSize) {
  const dataUrl = await phone.screen.evaluate((_element, { width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    const bandOffsets = { '#F2C48D': 0, '#9A7B87': 0.47, '#4A5F6B': 0.53, '#2F4B54': 0.6 };
    for (const [color, offset] of Object.entries(bandOffsets)) {
      context.fillStyle = color;
      context.fillRect(0, height * offset, width, height);
    }
    const image = context.getImageData(0, 0, width, height);
    image.data.set(image.data.map((value) => value + Math.random() * 40));
    context.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg');
  }, size);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await phone.uploadFile({ name: 'picture.jpg', mimeType: 'image/jpeg', buffer });
}

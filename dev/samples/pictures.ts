import type { ExternalFile } from '../fakes/fake-sharing';
import { drawJpeg } from './draw-jpeg';

interface Picture {
  width: number;
  height: number;
  background: string;
  /** Filled SVG paths, from back to front. */
  layers: [color: string, path: string][];
}

const PIXELS_PER_UNIT = 3;
const JPEG_QUALITY = 0.9;

function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

function getPinePath(x: number, baseY: number, height: number): string {
  const tierPaths = [0, 1, 2].map((tierIndex) => {
    const halfWidth = height * (0.28 - tierIndex * 0.06);
    return `M${x - halfWidth} ${baseY - (tierIndex * height) / 4}l${halfWidth} ${-height / 2}l${halfWidth} ${height / 2}Z`;
  });
  return tierPaths.join('');
}

const STARS_PATH = Array.from({ length: 46 }, (_, index) =>
  getCirclePath((index * 137) % 400, (index * index * 29) % 163, 0.6 + (index % 3) * 0.35),
).join('');

const PICTURES = {
  'ridge.jpg': {
    width: 400,
    height: 260,
    background: '#F3C592',
    layers: [
      ['#FFF0D4', getCirclePath(288, 86, 31)],
      ['#9A7B86', 'M0 165L88 70L160 150L211 103L307 180L400 123V260H0Z'],
      ['#4C5F6B', 'M0 193L112 143L240 196L400 163V260H0Z'],
      ['#2F4A52', 'M0 206H400V260H0Z'],
      ['#F3C59255', 'M258 216h60v3h-60ZM268 227h40v3h-40ZM278 238h20v3h-20Z'],
    ],
  },
  'camp.jpg': {
    width: 400,
    height: 300,
    background: '#1F2D4D',
    layers: [
      ['#F6EBCB', STARS_PATH + getCirclePath(322, 62, 20)],
      ['#31436B', 'M0 190L70 128L140 180L225 112L320 186L400 150V300H0Z'],
      ['#17303A', 'M0 228Q190 198 400 232V300H0Z'],
      ['#0F222B', getPinePath(36, 250, 130) + getPinePath(86, 238, 84) + getPinePath(364, 254, 118)],
      ['#D9823B', 'M180 180L236 184L282 252L226 258Z'],
      ['#F5B759', 'M180 180L226 258H134Z'],
      ['#FFF0C4', 'M180 208L198 258H162Z'],
    ],
  },
  'festival.jpg': {
    width: 400,
    height: 300,
    background: '#F2A488',
    layers: [
      ['#F7BF9A', getCirclePath(200, 210, 165)],
      ['#FCDDB0', getCirclePath(200, 210, 115)],
      ['#B9687A', 'M0 218Q80 184 190 216T400 204V300H0Z'],
      ['#FFF4E2', 'M200 108Q165 170 108 190H120V250H280V190H292Q235 170 200 108Z'],
      ['#C8473F', 'M200 108Q178 168 144 190H180ZM200 108Q222 168 256 190H220ZM199 110V76l30 10l-28 10V110Z'],
      ['#4A2F55', 'M0 246Q200 234 400 246V300H0ZM176 250Q196 225 200 198Q204 225 224 250Z'],
      ['#35223F', getPinePath(42, 266, 96) + getPinePath(346, 260, 72) + getPinePath(382, 270, 104)],
    ],
  },
  'waterfall.jpg': {
    width: 300,
    height: 400,
    background: '#D5EBE4',
    layers: [
      ['#FFFBEA', getCirclePath(222, 58, 24)],
      ['#9CC4B4', 'M0 120L66 62L150 128L214 96L300 140V400H0Z'],
      ['#F4FBFA', 'M110 146H190V340H110Z'],
      ['#BFE3E6', 'M138 146h6v130h-6ZM158 190h6v140h-6Z'],
      ['#4F8471', 'M0 128L126 144L120 230L104 336H0ZM300 124L174 144L182 244L198 336H300Z'],
      ['#4AA0A8', 'M0 326H300V400H0Z'],
      ['#F4FBFA', getCirclePath(122, 326, 14) + getCirclePath(150, 324, 20) + getCirclePath(180, 326, 14)],
      ['#1F4D44', getPinePath(26, 400, 170) + getPinePath(76, 404, 96) + getPinePath(274, 402, 146)],
    ],
  },
} satisfies Record<string, Picture>;

export type PictureName = keyof typeof PICTURES;

export const PICTURE_NAMES = Object.keys(PICTURES) as PictureName[];

export function drawPicture(name: PictureName): ExternalFile {
  const { width, height, background, layers } = PICTURES[name];
  const size = { width: width * PIXELS_PER_UNIT, height: height * PIXELS_PER_UNIT };
  const bytes = drawJpeg(size, JPEG_QUALITY, (context) => {
    context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
    context.fillStyle = background;
    context.fillRect(0, 0, width, height);
    for (const [color, path] of layers) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
  });
  return { name, mime: 'image/jpeg', bytes };
}

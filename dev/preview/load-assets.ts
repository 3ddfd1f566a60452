import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUri from 'sql.js/dist/sql-wasm-browser.wasm';

/** The first family in the font stack that react-native-web uses for the system font. */
const SYSTEM_FONT_FAMILY = '-apple-system';

const INTER_FACES = [
  { asset: Inter_400Regular, weight: '400', style: 'normal' },
  { asset: Inter_400Regular_Italic, weight: '400', style: 'italic' },
  { asset: Inter_500Medium, weight: '500', style: 'normal' },
  { asset: Inter_600SemiBold, weight: '600', style: 'normal' },
  { asset: Inter_700Bold, weight: '700', style: 'normal' },
];

export async function loadSystemFont(): Promise<void> {
  await Promise.all(
    INTER_FACES.map(async ({ asset, ...descriptors }) => {
      const face = new FontFace(SYSTEM_FONT_FAMILY, `url("${Asset.fromModule(asset).uri}")`, descriptors);
      document.fonts.add(await face.load());
    }),
  );
}

export function loadBrowserSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: () => wasmUri });
}

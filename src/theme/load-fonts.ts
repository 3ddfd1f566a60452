import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { fontFamilies } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [fontFamilies.mono]: DMMono_400Regular,
    [fontFamilies.monoMedium]: DMMono_500Medium,
  });
}

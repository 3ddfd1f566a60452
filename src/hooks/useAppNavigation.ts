import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParameters } from '@/navigation/routes';

/** Outside a screen, `push`, `replace` and the `pop` methods are absent: dispatch `StackActions` there. */
export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}

import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useKeyboardOffset } from '@/hooks/useKeyboardOffset';

import { Screen } from './Screen';

const FILL_STYLE = { flex: 1 };

/** A screen for a searchable list. It shrinks for the keyboard, so that a `SelectionBar` stays in view. */
export function PickerScreen({ children }: PropsWithChildren): ReactElement {
  const keyboardOffset = useKeyboardOffset();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-keyboardOffset} style={FILL_STYLE}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

import { useKeyboardOffset } from '@/hooks/useKeyboardOffset';

/** Lifts the messages with the keyboard on the UI thread, with no layout pass. `props` includes the list's ref. */
export function ChatScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardChatScrollView
      {...props}
      offset={useKeyboardOffset()}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}

import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { IdSuffixChip } from '@/components/ui/IdSuffixChip';
import { useSameNameSuffix } from '@/hooks/useSameNameSuffix';
import type { Message } from '@/types/message';

interface SenderNameProps {
  message: Message;
  style?: StyleProp<ViewStyle>;
}

export function SenderName({ message, style }: SenderNameProps): ReactElement {
  const suffix = useSameNameSuffix(message.senderId);
  return (
    <View style={[styles.line, style]}>
      <AppText variant="detailStrong" color="primary" numberOfLines={1} style={styles.name}>
        {message.senderName}
      </AppText>
      {suffix !== null && <IdSuffixChip suffix={suffix} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});

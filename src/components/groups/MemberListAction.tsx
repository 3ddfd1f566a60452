import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/theme/icon-name';

interface MemberListActionProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** A button that lines up with the member rows of its card. */
export function MemberListAction({ icon, title, onPress }: MemberListActionProps): ReactElement {
  return (
    <AppPressable role="button" label={title} feedback="dim" style={styles.row} onPress={() => onPress()}>
      <IconTile round icon={icon} size={48} />
      <AppText variant="bodyStrong" color="primary" style={styles.title}>
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { flex: 1, marginLeft: theme.spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
}));

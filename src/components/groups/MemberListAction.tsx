import type { ReactElement } from 'react';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { rowStyles } from '@/components/ui/row-styles';
import type { IconName } from '@/theme/icon-name';

interface MemberListActionProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** A button that lines up with the member rows of its card. */
export function MemberListAction({ icon, title, onPress }: MemberListActionProps): ReactElement {
  return (
    <AppPressable role="button" label={title} feedback="dim" style={rowStyles.row} onPress={() => onPress()}>
      <IconTile round icon={icon} size={48} />
      <AppText variant="bodyStrong" color="primary" style={rowStyles.texts}>
        {title}
      </AppText>
    </AppPressable>
  );
}

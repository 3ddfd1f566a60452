import type { LayoutRectangle } from 'react-native';

export interface MenuTarget {
  messageId: string;
  /** The position of the bubble in the window. */
  frame: LayoutRectangle;
  startsCluster: boolean;
  endsCluster: boolean;
}

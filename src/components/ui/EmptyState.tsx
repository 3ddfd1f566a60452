import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icon-name';

import { AppText } from './AppText';
import { Emblem } from './Emblem';

interface EmptyStateProps {
  icon?: IconName;
  tone?: 'primary' | 'error';
  title: string;
  text?: string;
  /** The button for the next step. */
  children?: ReactNode;
}

/** Centres itself in the free space. Its parent must scroll, because large text can exceed the screen. */
export function EmptyState({ icon, tone, title, text, children }: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.compactContainer]}>
      <Emblem icon={icon} tone={tone} size={isLargeText ? 112 : 200} />
      <View style={styles.texts}>
        <AppText centered role="heading" variant="title">
          {title}
        </AppText>
        {text !== undefined && (
          <AppText centered variant={isLargeText ? 'detail' : 'body'} color="textMuted">
            {text}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xxl,
    paddingTop: theme.spacing.xxxl,
    paddingBottom: theme.spacing.lg,
  },
  compactContainer: { gap: theme.spacing.lg, paddingTop: theme.spacing.sm },
  texts: { width: '100%', maxWidth: 326, gap: theme.spacing.md },
}));

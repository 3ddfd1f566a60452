import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Emblem } from '@/components/ui/Emblem';
import { useFontScale } from '@/hooks/useFontScale';

const MAX_SIZE = 264;
const MIN_SIZE = 96;
/** Below this size the bubbles and avatars would cover the emblem. */
const MIN_DECORATED_SIZE = 200;
/** The height of the rest of the screen at a font scale of 1, insets included. */
const FORM_HEIGHT = 560;

/** The last two digits of an id select the avatar's colour. */
const UPPER_AVATAR = { id: '00', name: 'E' };
const LOWER_AVATAR = { id: '02', name: 'M' };

/** Takes the height that the form leaves, so that the name field is in view on a small phone too. */
export function OnboardingIllustration(): ReactElement {
  const { t } = useTranslation();
  const freeHeight = useWindowDimensions().height - FORM_HEIGHT * useFontScale();
  const size = Math.min(Math.max(freeHeight, MIN_SIZE), MAX_SIZE);

  if (size < MIN_DECORATED_SIZE) return <Emblem size={size} />;
  return (
    <Emblem size={size}>
      <View style={[styles.bubble, styles.question]}>
        <AppText variant="detail" maxFontSizeMultiplier={1}>
          {t('onboarding.illustration.question')}
        </AppText>
      </View>
      <View style={styles.upperAvatar}>
        <Avatar {...UPPER_AVATAR} isInRange size={40} backdrop="background" />
      </View>
      <View style={styles.lowerAvatar}>
        <Avatar {...LOWER_AVATAR} isInRange size={40} backdrop="background" />
      </View>
      <View style={[styles.bubble, styles.answer]}>
        <AppText variant="detail" color="onBubbleOutgoing" maxFontSizeMultiplier={1}>
          {t('onboarding.illustration.answer')}
        </AppText>
      </View>
    </Emblem>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    position: 'absolute',
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.card,
    boxShadow: theme.shadows.card,
  },
  question: {
    top: '18%',
    left: '-4%',
    borderBottomLeftRadius: theme.radius.chip,
    backgroundColor: theme.isDark ? theme.colors.border : theme.colors.surface,
  },
  answer: {
    top: '68%',
    right: '-1%',
    borderBottomRightRadius: theme.radius.chip,
    backgroundColor: theme.colors.bubbleOutgoing,
  },
  upperAvatar: { position: 'absolute', top: '10%', right: '9%' },
  lowerAvatar: { position: 'absolute', top: '72%', left: '10%' },
}));

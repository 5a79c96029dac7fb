import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '../api/types';
import { radius, spacing } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Button, type ButtonProps } from './Button';
import { TopicIllustration } from './illustrations/TopicIllustration';
import { Typography } from './Typography';

interface StatusMessageProps {
  /** A topic's illustration, or an icon. */
  picture?: Topic | LucideIcon;
  title: string;
  description: string;
  action?: ButtonProps;
}

function Picture({ picture: Source }: { picture: Topic | LucideIcon }) {
  const colors = useColors();
  return typeof Source === 'string' ? (
    <View
      style={[
        styles.circle,
        styles.large,
        { backgroundColor: colors.topic[Source].container },
      ]}
    >
      <TopicIllustration topic={Source} width={124} height={100} />
    </View>
  ) : (
    <View
      style={[
        styles.circle,
        styles.small,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Source size={44} strokeWidth={1.6} color={colors.textMuted} />
    </View>
  );
}

/** An empty or failed state, centred in the free space. */
export function StatusMessage({
  picture,
  title,
  description,
  action,
  children,
}: PropsWithChildren<StatusMessageProps>) {
  return (
    <View style={styles.container}>
      {picture && <Picture picture={picture} />}
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
      <Typography isMuted align="center" style={styles.description}>
        {description}
      </Typography>
      {children}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  large: { width: 168, height: 168 },
  small: { width: 112, height: 112 },
  description: { maxWidth: 300 },
  action: { minWidth: 210, maxWidth: '100%', marginTop: spacing.sm },
});

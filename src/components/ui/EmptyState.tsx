import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { Card } from './Card';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
  color?: ColorName;
}>;

/** `children` is the action that leads out of the state. */
export function EmptyState({ icon, title, message, color, children }: EmptyStateProps) {
  return (
    <Card>
      <Column gap="md" style={styles.content}>
        <IconTile name={icon} color={color} isLarge />
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {children && <Column style={styles.action}>{children}</Column>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: SPACING.lg, paddingHorizontal: SPACING.sm },
  action: { minWidth: 190, maxWidth: '100%', marginTop: SPACING.xs },
});

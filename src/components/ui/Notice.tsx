import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { getTintedSurface } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { IconButton, LinkButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

type NoticeTone = 'primary' | 'warning' | 'error';

const ICONS: Record<NoticeTone, IconName> = {
  primary: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

type NoticeProps = PropsWithChildren<{
  tone?: NoticeTone;
  title?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}>;

export function Notice({ tone = 'warning', title, action, onDismiss, children }: NoticeProps) {
  const { colors } = useTheme();
  const { t } = useI18n();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: getTintedSurface(colors, tone) }]}
    >
      <View style={styles.icon}>
        <Icon name={ICONS[tone]} color={tone} size={18} />
      </View>
      <Column isFlexible style={[styles.content, action && styles.contentWithAction]}>
        {title && (
          <Text variant="bodyBold" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption">{children}</Text>
        {action && <LinkButton {...action} color={tone} />}
      </Column>
      {onDismiss && (
        <IconButton icon="close" variant="text" label={t.common.dismiss} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', paddingLeft: SPACING.md, borderRadius: RADII.control },
  icon: { paddingTop: SPACING.md, paddingRight: 10 },
  content: { paddingVertical: SPACING.md, paddingRight: SPACING.md },
  contentWithAction: { paddingBottom: 0 },
});

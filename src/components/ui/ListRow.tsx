import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { createStyleHook } from '@/context/ThemeContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { ProBadge } from './Badge';
import { Icon, type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Caption, Text } from './Text';

/** At the largest text sizes the icon gives up its space, so that words stay whole. */
const MIN_WIDTH_WITH_ICON = 220;

type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  isEmphasized?: boolean;
  trailing?: ReactNode;
};

function RowContent({ title, subtitle, icon, color, isEmphasized, trailing }: RowContentProps) {
  const isIconHidden = useIsNarrowLayout(MIN_WIDTH_WITH_ICON);
  return (
    <>
      {icon && !isIconHidden && <IconTile name={icon} color={color} />}
      <Column isFlexible>
        <Text variant={isEmphasized ? 'bodyBold' : 'bodyMedium'} color={color}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {trailing}
    </>
  );
}

export function InfoRow(props: RowContentProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

type ActionRowProps = RowContentProps & {
  onPress: () => void;

  isDisabled?: boolean;
  /** Marks an action that needs Pro. */
  isLocked?: boolean;
};

export function ActionRow({ onPress, isDisabled, isLocked, ...content }: ActionRowProps) {
  const styles = useStyles();
  const { t, formatForSpeech } = useI18n();
  const chevron = !isDisabled && <Icon name="chevron-forward" color="textSecondary" size={18} />;
  return (
    <Pressable
      role="button"
      aria-label={isLocked ? t.common.needsPro(content.title) : content.title}
      accessibilityHint={content.subtitle && formatForSpeech(content.subtitle)}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent
        {...content}
        color={isDisabled ? 'textSecondary' : content.color}
        trailing={isLocked ? <ProBadge /> : (content.trailing ?? chevron)}
      />
    </Pressable>
  );
}

type SwitchRowProps = RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, which gives it a large target and one screen-reader stop. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent {...content} trailing={indicator} />
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 56,
    paddingHorizontal: SPACING.cardGap,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  track: {
    width: 48,
    height: 30,
    padding: 3,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { width: 22, height: 22, alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));

import { View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { createStyleHook } from '@/context/ThemeContext';
import { joinDetails } from '@/i18n/formatter';
import type { InputError } from '@/lib/inputError';
import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column, SpreadRow } from './Layout';
import { ScalingPressable } from './ScalingPressable';
import { Caption, Label, Text } from './Text';

export type Choice<Value> = { value: Value; title: string; amount?: string; description?: string };

type ChoiceCardsProps<Value> = {
  label: string;
  isLabelHidden?: boolean;
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  onChange: (value: Value) => void;
  error?: InputError;
};

export function ChoiceCards<Value extends string>(props: ChoiceCardsProps<Value>) {
  const { label, isLabelHidden, choices, selectedValue, onChange, error } = props;
  const styles = useStyles();
  const { playHaptic } = useServices();
  return (
    <Column gap="sm">
      {!isLabelHidden && <Label>{label}</Label>}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map(({ value, title, amount, description }) => {
          const isSelected = value === selectedValue;
          return (
            <ScalingPressable
              key={value}
              role="radio"
              aria-label={joinDetails(title, amount, description)}
              aria-checked={isSelected}
              onPress={() => {
                playHaptic('selection');
                onChange(value);
              }}
              style={[styles.card, isSelected && styles.selected, error && styles.invalid]}
            >
              <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={22} />
              <Column isFlexible>
                <SpreadRow>
                  <Text variant="bodyBold">{title}</Text>
                  {amount && <Text variant="bodyBold">{amount}</Text>}
                </SpreadRow>
                {description && <Caption>{description}</Caption>}
              </Column>
            </ScalingPressable>
          );
        })}
      </View>
      {error && <FieldError error={error} />}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: SPACING.sm },
  card: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.cardGap,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceVariant,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: { borderColor: colors.error },
}));

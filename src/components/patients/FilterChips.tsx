import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { createStyleHook } from '@/context/ThemeContext';
import { joinDetails } from '@/i18n/formatter';
import {
  countEntries,
  filterPatientList,
  type PatientFilter,
  type PatientSection,
} from '@/lib/patients/patientList';
import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { ScalingPressable } from '../ui/ScalingPressable';
import { Text } from '../ui/Text';

const FILTERS: PatientFilter[] = ['all', 'dueSoon', 'pastDue'];

type FilterChipsProps = {
  allSections: PatientSection[];
  selectedFilter: PatientFilter;
  onChange: (filter: PatientFilter) => void;
};

export const FilterChips = memo(function FilterChips(props: FilterChipsProps) {
  const { allSections, selectedFilter, onChange } = props;
  const styles = useStyles();
  const { t } = useI18n();
  const { playHaptic } = useServices();
  const chips = useMemo(
    () =>
      FILTERS.map((filter) => {
        const count = String(countEntries(filterPatientList(allSections, filter)));
        return {
          filter,
          label: joinDetails(t.patients.filters[filter], filter !== 'all' && count),
        };
      }),
    [allSections, t],
  );

  return (
    <View role="radiogroup" aria-label={t.patients.filter} style={styles.group}>
      {chips.map(({ filter, label }) => {
        const isSelected = filter === selectedFilter;
        return (
          <ScalingPressable
            key={filter}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(filter);
            }}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <Text variant="captionMedium" color={isSelected ? 'onPrimary' : 'text'}>
              {label}
            </Text>
          </ScalingPressable>
        );
      })}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.control,
    maxWidth: '100%',
    paddingHorizontal: SPACING.cardGap,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useRef } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useI18n } from '@/context/I18nContext';
import { createStyleHook } from '@/context/ThemeContext';
import { getPatientPath } from '@/hooks/navigation';
import type { PatientListEntry } from '@/lib/patients/patientList';
import type { Patient } from '@/lib/records/types';
import { PRESSED_OPACITY } from '@/theme/metrics';
import { LIMITED_FONT_SCALE } from '@/theme/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PatientRow } from './PatientRow';

const ACTION_WIDTH = 80;
const ACTION_ICONS = { edit: 'create-outline', delete: 'trash-outline' } as const;
const ACTION_NAMES = ['edit', 'delete'] as const;

type SwipeablePatientRowProps = { entry: PatientListEntry; onDelete: (patient: Patient) => void };

/** Swipe left to edit or delete. Screen readers get the same two actions on the row. */
export const SwipeablePatientRow = memo(function SwipeablePatientRow(
  props: SwipeablePatientRowProps,
) {
  const { entry, onDelete } = props;
  const { patient } = entry;
  const styles = useStyles();
  const { t } = useI18n();
  const swipeable = useRef<SwipeableMethods>(null);
  // The list reuses this row for other patients, who must not inherit an open swipe.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [patient.id], () =>
    swipeable.current?.reset(),
  );

  function runAction(actionName: string) {
    swipeable.current?.close();
    if (actionName === 'edit') router.navigate(getPatientPath('edit', patient.id));
    if (actionName === 'delete') onDelete(patient);
  }

  function handlePress() {
    if (!isRevealed) router.navigate(getPatientPath('detail', patient.id));
  }

  const renderActions = () => (
    <View style={styles.actions}>
      {isRevealed &&
        ACTION_NAMES.map((name) => (
          <Pressable
            key={name}
            role="button"
            aria-label={t.common[name]}
            onPress={() => runAction(name)}
            style={({ pressed }) => [styles.action, styles[name], pressed && styles.pressed]}
          >
            <Icon name={ACTION_ICONS[name]} color="onPrimary" />
            <Text
              variant="captionBold"
              color="onPrimary"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t.common[name]}
            </Text>
          </Pressable>
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      <PatientRow
        entry={entry}
        onPress={handlePress}
        accessibilityActions={ACTION_NAMES.map((name) => ({ name, label: t.common[name] }))}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
      />
    </ReanimatedSwipeable>
  );
});

const useStyles = createStyleHook((colors) => ({
  actions: { width: ACTION_WIDTH * ACTION_NAMES.length, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
  edit: { backgroundColor: colors.primary },
  delete: { backgroundColor: colors.error },
  pressed: { opacity: PRESSED_OPACITY },
}));

import type { PropsWithChildren } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppLock } from '@/hooks/useAppLock';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Draws the lock or the privacy cover over `children`, which stay mounted and keep their drafts. */
export function AppLock({ children }: PropsWithChildren) {
  const { t } = useI18n();
  const { isLocked, isCovered, requestUnlock } = useAppLock();
  const isHidden = isLocked || isCovered;
  useAndroidBack(isLocked, () => BackHandler.exitApp());

  const unlockButton = (
    <Button label={t.lock.unlock} icon="lock-open-outline" onPress={requestUnlock} />
  );
  return (
    <>
      <Column
        isFlexible
        aria-hidden={isHidden}
        collapsable={false}
        style={isHidden && styles.hidden}
      >
        {children}
      </Column>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <Screen isCentered footer={isLocked && unlockButton}>
            <Column gap="md" style={styles.message}>
              <Logo size={88} />
              <Text role="heading" variant="title" align="center">
                {isLocked ? t.lock.title : t.common.appName}
              </Text>
              {isLocked && (
                <Text color="textSecondary" align="center">
                  {t.lock.message}
                </Text>
              )}
            </Column>
          </Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  message: { alignItems: 'center' },
});

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { describeInputError } from '@/i18n/describeErrors';
import type { InputError } from '@/lib/inputError';
import { Caption } from './Text';

export function FieldError({ error }: { error: InputError }) {
  const { message, detail } = describeInputError(error, useI18n());
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View accessible role="alert">
      <Caption color="error">{message}</Caption>
      {detail && <Caption>{detail}</Caption>}
    </View>
  );
}

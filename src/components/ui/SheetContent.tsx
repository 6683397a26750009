import type { PropsWithChildren } from 'react';
import { useI18n } from '@/context/I18nContext';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

type SheetContentProps = PropsWithChildren<{ title: string; message?: string }>;

export function SheetContent({ title, message, children }: SheetContentProps) {
  return (
    <Column role="dialog" aria-modal aria-label={title} gap="md">
      <Column gap="xs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}

/** Closes the sheet with no value. */
export function CancelButton({ close, label }: { close: () => void; label?: string }) {
  const { t } = useI18n();
  return <Button variant="text" label={label ?? t.common.cancel} onPress={() => close()} />;
}

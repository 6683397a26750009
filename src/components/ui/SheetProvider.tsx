import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { type CloseSheet, SheetContext } from '@/context/OverlayContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { DURATIONS_MS } from '@/theme/metrics';
import { Column } from './Layout';
import { Sheet } from './Sheet';

type SheetState = { key: number; content: ReactNode; isOpen: boolean; dismiss: () => void };

/** Shows one sheet at a time above `children`. Sheets stay in the tree, so the lock covers them. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheet, setSheet] = useState<SheetState>();
  const latestSheet = useRef<SheetState>(undefined);

  const openSheet = useCallback(
    <Value,>(renderContent: (close: CloseSheet<Value>) => ReactNode) =>
      new Promise<Value | undefined>((resolve) => {
        Keyboard.dismiss();
        latestSheet.current?.dismiss();
        const key = (latestSheet.current?.key ?? 0) + 1;
        function close(value?: Value) {
          resolve(value);
          setSheet((current) => (current?.key === key ? { ...current, isOpen: false } : current));
        }
        const content = renderContent(close);
        latestSheet.current = { key, content, isOpen: true, dismiss: () => close() };
        setSheet(latestSheet.current);
      }),
    [],
  );

  const isClosing = sheet?.isOpen === false;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setSheet(undefined), DURATIONS_MS.transition);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const isOpen = sheet?.isOpen === true;
  useAndroidBack(isOpen, () => sheet?.dismiss());

  return (
    <SheetContext value={openSheet}>
      <Column isFlexible aria-hidden={isOpen} collapsable={false}>
        {children}
      </Column>
      {sheet && (
        <Sheet key={sheet.key} isOpen={isOpen} onDismiss={sheet.dismiss}>
          {sheet.content}
        </Sheet>
      )}
    </SheetContext>
  );
}

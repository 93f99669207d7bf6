import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetOverlay } from './SheetOverlay';
import { createRequiredContext } from '../../providers/createRequiredContext';

/**
 * Presents what `render` returns, usually a component around `Sheet` that holds its own state.
 * Resolves with the value passed to `close`, or with undefined when the sheet is dismissed.
 */
type OpenSheet = <Result = never>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface OpenedSheet {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

const [SheetContext, useOpenSheet] = createRequiredContext<OpenSheet>('SheetContext');
const [DismissSheetsContext, useDismissSheets] =
  createRequiredContext<() => void>('DismissSheetsContext');
export { useDismissSheets, useOpenSheet };

/** Sheets are views above the navigator, not native modals, so that they stack and toasts show. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<OpenedSheet[]>([]);
  const nextId = useRef(0);
  // Apart from `sheets`, so that `dismissSheets` keeps its identity when a sheet opens or closes.
  const dismissersById = useRef(new Map<number, () => void>());

  const openSheet = useCallback<OpenSheet>(
    (render) =>
      new Promise((resolve) => {
        const id = nextId.current++;
        const close: Parameters<typeof render>[0] = (result) => {
          dismissersById.current.delete(id);
          setSheets((current) => current.filter((sheet) => sheet.id !== id));
          resolve(result);
        };
        const sheet = { id, content: render(close), dismiss: () => close() };
        dismissersById.current.set(id, sheet.dismiss);
        // Either would cover the sheet's buttons.
        Keyboard.dismiss();
        Toast.hide();
        setSheets((current) => [...current, sheet]);
      }),
    [],
  );

  const dismissSheets = useCallback(() => {
    for (const dismiss of dismissersById.current.values()) dismiss();
  }, []);

  return (
    <SheetContext value={openSheet}>
      <View className="flex-1" collapsable={false} aria-hidden={sheets.length > 0}>
        <DismissSheetsContext value={dismissSheets}>{children}</DismissSheetsContext>
      </View>
      {sheets.map((sheet, index) => (
        <SheetOverlay
          key={sheet.id}
          isCovered={index < sheets.length - 1}
          onDismiss={sheet.dismiss}
        >
          {sheet.content}
        </SheetOverlay>
      ))}
      <DoubleTapGuard sheetCount={sheets.length} />
    </SheetContext>
  );
}

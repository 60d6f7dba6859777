import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

type SheetHostProps = { children: ReactNode };

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return (): void => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';

/** The sheet takes a component, which would remount on every render if it closed over its content. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(SheetFooterContext)}</BottomSheetFooter>;
}

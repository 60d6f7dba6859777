import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { PageFooter } from './PageFooter';

/** The sheet takes a component, which would remount on every render if it closed over its content. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return (
    <BottomSheetFooter {...props}>
      <PageFooter className="border-x border-t border-line bg-raised">
        {use(SheetFooterContext)}
      </PageFooter>
    </BottomSheetFooter>
  );
}

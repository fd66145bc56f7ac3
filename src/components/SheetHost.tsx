import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsSheetOpen} from '../store/sheetStore';

/** Renders sheets over `children`, which it hides from screen readers while one is open. */
export function SheetHost({children}: {children: ReactNode}) {
  const isSheetOpen = useIsSheetOpen();
  return (
    <BottomSheetModalProvider>
      <View collapsable={false} aria-hidden={isSheetOpen} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

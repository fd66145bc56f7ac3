import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ContentInsetsContext, useBottomMargin} from './insets';

export function ScreenFooter({children}: {children: ReactNode}) {
  return (
    <View
      className="gap-2 bg-background px-5 pt-3"
      style={{paddingBottom: useBottomMargin()}}>
      {children}
    </View>
  );
}

interface ScreenBodyProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** Content above an optional fixed footer. */
export function ScreenBody({footer, children}: ScreenBodyProps) {
  return (
    <>
      <View className="flex-1">
        <ContentInsetsContext value={{bottom: footer ? 0 : undefined}}>
          {children}
        </ContentInsetsContext>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

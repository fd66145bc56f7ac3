import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {ScreenFooter} from './ScreenBody';
import {useBottomMargin} from './insets';

const KEYBOARD_GAP = 12;
// Leaves room for an error message under the focused field.
const FOCUSED_FIELD_MARGIN = 40;

interface FormBodyProps {
  footer: ReactNode;
  /** Scrolls with the fields, outside the gutters. */
  banner?: ReactNode;
  children: ReactNode;
}

/** Scrolling fields above a footer. The footer and the focused field stay above the keyboard. */
export function FormBody({footer, banner, children}: FormBodyProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredFooterHeight = useBottomMargin() - KEYBOARD_GAP;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredFooterHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled">
        {banner}
        <View className="gap-3.5 px-5 pb-3">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{opened: coveredFooterHeight}}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

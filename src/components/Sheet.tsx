import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactNode} from 'react';
import {BackHandler, Keyboard, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {registerOpenSheet} from '../store/sheetStore';
import {usePalette} from '../utils/hooks/usePalette';
import {t} from '../utils/i18n';
import {AppText} from './AppText';

const CORNER_RADIUS = 32;

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}

interface SheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. `onClose` asks the parent to unmount it. */
export function Sheet({title, onClose, children}: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const palette = usePalette();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          modalRef.current?.dismiss();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, []);

  function handleDismiss() {
    // The library also reports the dismissal that follows an unmount, when the ref is null.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      // Otherwise turning an iOS date wheel drags the sheet.
      enableContentPanningGesture={false}
      topInset={insets.top}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor: palette.surface,
        borderTopLeftRadius: CORNER_RADIUS,
        borderTopRightRadius: CORNER_RADIUS,
      }}
      handleIndicatorStyle={{backgroundColor: palette['switch-off']}}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          collapsable={false}
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5 pt-2"
          style={{paddingBottom: insets.bottom + 16}}>
          {title ? (
            <AppText role="heading" variant="heading" className="text-center">
              {title}
            </AppText>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

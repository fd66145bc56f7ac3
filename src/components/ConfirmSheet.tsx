import {useRef} from 'react';
import {View} from 'react-native';
import {t} from '../utils/i18n';
import {Button} from './Button';
import {IllustratedMessage, type IllustratedMessageProps} from './EmptyState';
import {Sheet} from './Sheet';

interface ConfirmSheetProps extends IllustratedMessageProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** A second way to go on, between the confirm and cancel buttons. */
  alternative?: {label: string; onPress: () => void};
  /** Called on either answer, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = t('common.notNow'),
  onConfirm,
  alternative,
  onClose,
  tone = 'warning',
  ...messageProps
}: ConfirmSheetProps) {
  const isConfirmedRef = useRef(false);

  function confirmAction() {
    // The buttons stay on screen while the sheet closes.
    if (!isConfirmedRef.current) {
      isConfirmedRef.current = true;
      onClose();
      onConfirm();
    }
  }

  return (
    <Sheet onClose={onClose}>
      <View className="mb-1.5">
        <IllustratedMessage {...messageProps} tone={tone} size={64} />
      </View>
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        onPress={confirmAction}
      />
      {alternative && <Button {...alternative} variant="outline" />}
      <Button label={cancelLabel} variant="tonal" onPress={onClose} />
    </Sheet>
  );
}

import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {ConfirmSheet} from './ConfirmSheet';
import type {IllustratedMessageProps} from './EmptyState';
import {MenuRow} from './Row';
import {usePalette} from '../utils/hooks/usePalette';
import {t} from '../utils/i18n';

interface ConfirmedActionRowProps extends IllustratedMessageProps {
  /** Labels both the row and the sheet's confirm button. */
  label: string;
  cancelLabel?: string;
  isPending?: boolean;
  onConfirm: () => void;
}

/** A menu row that asks before it acts, and cannot be pressed while the action is pending. */
export function ConfirmedActionRow({
  label,
  isPending,
  ...sheetProps
}: ConfirmedActionRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const palette = usePalette();
  return (
    <>
      <MenuRow
        icon={sheetProps.icon}
        label={label}
        color={sheetProps.tone === 'danger' ? 'danger' : undefined}
        hasChevron={false}
        accessory={
          isPending && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={palette.secondary}
            />
          )
        }
        onPress={isPending ? undefined : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...sheetProps}
          confirmLabel={label}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

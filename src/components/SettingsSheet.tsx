import {useLinks} from '../utils/hooks/useLinks';
import {t} from '../utils/i18n';
import {ConfirmSheet} from './ConfirmSheet';
import type {IllustratedMessageProps} from './EmptyState';

/** Explains a denied permission and offers to open the phone's Settings. */
export function SettingsSheet(
  props: IllustratedMessageProps & {onClose: () => void},
) {
  const {openSettings} = useLinks();
  return (
    <ConfirmSheet
      {...props}
      confirmLabel={t('common.openSettings')}
      onConfirm={openSettings}
    />
  );
}

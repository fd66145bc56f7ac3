import {useDevice} from '../../device/DeviceContext';
import type {Links} from '../../device/DeviceServices';
import {t} from '../i18n';
import {showErrorToast} from '../toasts';

function reportFailure(): void {
  showErrorToast(t('errors.linkUnavailable'));
}

/** The device's links, with a toast in place of a rejection. */
export function useLinks(): Links {
  const {links} = useDevice();
  return {
    openSettings: () => links.openSettings().catch(reportFailure),
    openCall: phone => links.openCall(phone).catch(reportFailure),
    openTextMessage: phone => links.openTextMessage(phone).catch(reportFailure),
    openMap: address => links.openMap(address).catch(reportFailure),
    shareText: text => links.shareText(text).catch(reportFailure),
  };
}

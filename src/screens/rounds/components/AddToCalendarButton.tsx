import {useState} from 'react';
import {Button} from '../../../components/Button';
import {SettingsSheet} from '../../../components/SettingsSheet';
import {useDevice} from '../../../device/DeviceContext';
import type {Round} from '../../../services/types';
import {buildCalendarEvent} from '../../../utils/helpers/calendarEvent';
import {useProfile} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';
import {showErrorToast, showSuccessToast} from '../../../utils/toasts';

export function AddToCalendarButton({round}: {round: Round}) {
  const {calendar} = useDevice();
  const profile = useProfile();
  const [isAdding, setIsAdding] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function addToCalendar() {
    setIsAdding(true);
    try {
      if (!(await calendar.requestPermission())) {
        setIsDenied(true);
      } else if (
        (await calendar.addEvent(buildCalendarEvent(round, profile.id))) ===
        'saved'
      ) {
        showSuccessToast(t('calendar.added'));
      }
    } catch {
      showErrorToast(t('calendar.failed'));
    } finally {
      setIsAdding(false);
    }
  }

  return (
    <>
      <Button
        label={t('calendar.add')}
        icon="calendarAdd"
        variant="outline"
        size="small"
        isLoading={isAdding}
        onPress={addToCalendar}
        className="grow"
      />
      {isDenied && (
        <SettingsSheet
          icon="calendarDenied"
          title={t('calendar.deniedTitle')}
          message={t('calendar.deniedMessage')}
          onClose={() => setIsDenied(false)}
        />
      )}
    </>
  );
}

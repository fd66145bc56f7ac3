import {useState} from 'react';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {t} from '../../../../utils/i18n';

interface SaveAttendanceButtonProps {
  playedCount: number;
  isSaving: boolean;
  onSave: () => void;
}

export function SaveAttendanceButton({
  playedCount,
  isSaving,
  onSave,
}: SaveAttendanceButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('attendance.save', {count: playedCount})}
        isLoading={isSaving}
        onPress={playedCount === 0 ? () => setIsConfirming(true) : onSave}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="checklist"
          title={t('attendance.noneCheckedTitle')}
          message={t('attendance.noneCheckedMessage')}
          confirmLabel={t('attendance.saveAnyway')}
          cancelLabel={t('discard.cancel')}
          onConfirm={onSave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

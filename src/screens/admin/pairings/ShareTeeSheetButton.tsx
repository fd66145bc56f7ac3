import {Button} from '../../../components/Button';
import type {Round} from '../../../services/types';
import {formatTeeSheet} from '../../../utils/helpers/teeSheet';
import {useLeague} from '../../../utils/hooks/useLeague';
import {useLinks} from '../../../utils/hooks/useLinks';
import {t} from '../../../utils/i18n';

export function ShareTeeSheetButton({round}: {round: Round}) {
  const {timeZone} = useLeague();
  const {shareText} = useLinks();
  return (
    <Button
      label={t('teeSheet.share')}
      icon="share"
      variant="outline"
      onPress={() => shareText(formatTeeSheet(round, timeZone))}
    />
  );
}

import {Notice} from '../../../../components/Notice';
import type {Round} from '../../../../services/types';
import {hasNumberingGap} from '../../../../utils/helpers/pairingDraft';
import {t} from '../../../../utils/i18n';
import type {PairingDraftView} from '../usePairingDraft';

interface DraftNoticesProps {
  round: Round;
  draftView: PairingDraftView;
}

export function DraftNotices({
  round,
  draftView: {draft, hasChanges},
}: DraftNoticesProps) {
  return (
    <>
      {draft.groups.length === 0 && (
        <Notice message={t('pairings.startHint')} />
      )}
      {draft.baseVersion !== round.pairingsVersion && (
        <Notice tone="warning" message={t('pairings.outdatedNotice')} />
      )}
      {hasChanges && hasNumberingGap(round) && (
        <Notice message={t('pairings.renumberNotice')} />
      )}
    </>
  );
}

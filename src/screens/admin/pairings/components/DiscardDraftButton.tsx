import {useState} from 'react';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {IconButton} from '../../../../components/IconButton';
import {
  discardDraft,
  usePairingDraftStore,
} from '../../../../store/pairingDraftStore';
import {t} from '../../../../utils/i18n';

/** Renders nothing while the round has no draft. */
export function DiscardDraftButton({roundId}: {roundId: string}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const draft = usePairingDraftStore(state => state.draftsByRoundId[roundId]);
  return (
    <>
      {draft && (
        <IconButton
          icon="trash"
          accessibilityLabel={t('pairings.discard')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          icon="trash"
          tone="danger"
          title={t('pairings.discardTitle')}
          message={t('pairings.discardMessage')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={() => discardDraft(roundId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

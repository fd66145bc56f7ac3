import {useState} from 'react';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import type {MemberSummary, Round} from '../../../../services/types';
import {discardDraft} from '../../../../store/pairingDraftStore';
import {getDisplayName} from '../../../../utils/helpers/memberDisplay';
import {buildPairingsRequest} from '../../../../utils/helpers/pairingDraft';
import {
  isPairingsConflict,
  type usePostPairings,
} from '../../../../utils/hooks/usePairings';
import {t} from '../../../../utils/i18n';
import type {PairingDraftView} from '../usePairingDraft';

const MAX_LISTED_NAME_COUNT = 3;

function listNames(players: MemberSummary[]): string {
  const names = players
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(getDisplayName)
    .join(', ');
  const count = players.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('pairings.namesAndMore', {names, count}) : names;
}

interface PostButtonProps {
  round: Round;
  draftView: PairingDraftView;
  mutation: ReturnType<typeof usePostPairings>;
  isDisabled: boolean;
}

export function PostButton({
  round,
  draftView: {draft, groups, unassignedPlayers},
  mutation,
  isDisabled,
}: PostButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function postDraft(pairingsVersion = draft.baseVersion) {
    mutation.mutate(buildPairingsRequest(groups, pairingsVersion));
  }

  function loadPostedPairings() {
    mutation.reset();
    discardDraft(round.id);
  }

  return (
    <>
      <Button
        label={
          round.status === 'scheduled'
            ? t('pairings.post')
            : t('pairings.repost')
        }
        isDisabled={isDisabled || groups.length === 0}
        isLoading={mutation.isPending}
        onPress={
          unassignedPlayers.length > 0 ? () => setIsConfirming(true) : postDraft
        }
      />
      {isConfirming && (
        <ConfirmSheet
          icon="group"
          title={t('pairings.unassignedTitle', {
            count: unassignedPlayers.length,
          })}
          message={t('pairings.unassignedMessage', {
            names: listNames(unassignedPlayers),
          })}
          confirmLabel={t('pairings.postAnyway')}
          cancelLabel={t('discard.cancel')}
          onConfirm={postDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {isPairingsConflict(mutation.error) && (
        <ConfirmSheet
          icon="warning"
          title={t('pairings.conflictTitle')}
          message={t('pairings.conflictMessage')}
          confirmLabel={t('pairings.postDraft')}
          cancelLabel={t('discard.cancel')}
          alternative={{
            label: t('pairings.loadPosted'),
            onPress: loadPostedPairings,
          }}
          onConfirm={() => postDraft(round.pairingsVersion)}
          onClose={mutation.reset}
        />
      )}
    </>
  );
}

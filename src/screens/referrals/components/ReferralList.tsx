import {useState, type ReactNode} from 'react';
import {CardGap} from '../../../components/layout/CardGap';
import {
  loadNextPage,
  NextPageFooter,
} from '../../../components/layout/NextPageFooter';
import {ScreenList} from '../../../components/layout/ScreenList';
import {QueryContent} from '../../../components/QueryContent';
import type {ReferralDirection} from '../../../services/referralService';
import type {Referral} from '../../../services/types';
import {useReferrals} from '../../../utils/hooks/useReferrals';
import {t} from '../../../utils/i18n';
import {GiverActions, ReceiverActions} from './ReferralActions';
import {ReferralCard} from './ReferralCard';
import {ReferralsSkeleton} from './ReferralsSkeleton';
import {DeclineSheet, DeleteSheet} from './RemovalSheets';

const DIRECTIONS = {
  given: {
    otherRole: 'receiver',
    Actions: GiverActions,
    RemovalSheet: DeleteSheet,
  },
  received: {
    otherRole: 'giver',
    Actions: ReceiverActions,
    RemovalSheet: DeclineSheet,
  },
} as const;

interface ReferralListProps {
  direction: ReferralDirection;
  emptyState: ReactNode;
}

export function ReferralList({direction, emptyState}: ReferralListProps) {
  const referralsQuery = useReferrals(direction);
  const [removalTarget, setRemovalTarget] = useState<Referral>();
  const {otherRole, Actions, RemovalSheet} = DIRECTIONS[direction];

  function renderReferral(referral: Referral) {
    return (
      <ReferralCard
        referral={referral}
        otherMember={referral[otherRole]}
        actions={
          <Actions
            referral={referral}
            onRequestRemoval={() => setRemovalTarget(referral)}
          />
        }
      />
    );
  }

  return (
    <>
      <QueryContent
        query={referralsQuery}
        skeleton={<ReferralsSkeleton />}
        errorTitle={t('referrals.errorTitle')}>
        {referrals => (
          <ScreenList
            data={referrals}
            keyExtractor={referral => referral.id}
            renderItem={({item}) => renderReferral(item)}
            ItemSeparatorComponent={CardGap}
            ListFooterComponent={<NextPageFooter query={referralsQuery} />}
            onEndReached={() => loadNextPage(referralsQuery)}
            onRefresh={referralsQuery.refetch}
            emptyState={emptyState}
          />
        )}
      </QueryContent>
      {removalTarget && (
        <RemovalSheet
          referral={removalTarget}
          onClose={() => setRemovalTarget(undefined)}
        />
      )}
    </>
  );
}

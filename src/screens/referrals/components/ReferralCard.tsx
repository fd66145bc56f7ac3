import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {MemberLabel} from '../../../components/Row';
import type {Tone} from '../../../components/tones';
import type {MemberSummary, Referral} from '../../../services/types';
import {groupThousands} from '../../../utils/helpers/dollars';
import {formatShortDate} from '../../../utils/helpers/leagueTime';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {useMemberLink} from '../../../utils/hooks/useMemberLink';
import {t} from '../../../utils/i18n';

const STATUS_TONES: Record<Referral['status'], Tone> = {
  pending: 'warning',
  confirmed: 'success',
  declined: 'neutral',
};

interface ReferralCardProps {
  referral: Referral;
  otherMember: MemberSummary;
  /** Displayed while the referral is pending. */
  actions: ReactNode;
}

export function ReferralCard({
  referral,
  otherMember,
  actions,
}: ReferralCardProps) {
  const {status, contactDescription, note, estValueUsd} = referral;
  const clock = useLeagueClock();
  const openMember = useMemberLink(otherMember);
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <Pressable
          role={openMember && 'button'}
          disabled={!openMember}
          onPress={openMember}
          className="grow basis-3/5 flex-row items-center gap-3 active:opacity-60">
          <MemberLabel
            member={otherMember}
            subtitle={formatShortDate(referral.referredOn, clock)}
          />
        </Pressable>
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`referrals.statuses.${status}`)}
        />
      </View>
      <View>
        <AppText selectable>{contactDescription}</AppText>
        {estValueUsd !== null && (
          <AppText variant="caption" color="secondary">
            {t('referrals.estimatedValue', {
              amount: groupThousands(estValueUsd),
            })}
          </AppText>
        )}
      </View>
      {note !== '' && (
        <View className="rounded-field bg-background px-3 py-2.5">
          <AppText selectable variant="caption">
            {note}
          </AppText>
        </View>
      )}
      {status === 'pending' && actions}
    </Card>
  );
}

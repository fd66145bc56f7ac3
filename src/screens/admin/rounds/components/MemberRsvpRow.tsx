import {Badge} from '../../../../components/Badge';
import {MemberRow} from '../../../../components/Row';
import type {Round, Schemas} from '../../../../services/types';
import {describeCompany} from '../../../../utils/helpers/memberDisplay';
import {formatPhone} from '../../../../utils/helpers/phoneNumbers';
import {findMemberGroup} from '../../../../utils/helpers/rounds';
import {useUnnamedMemberPhone} from '../../../../utils/hooks/useAdminMembers';
import {t} from '../../../../utils/i18n';

const RESPONSE_TONES = {in: 'success', out: 'danger', none: 'neutral'} as const;

interface MemberRsvpRowProps {
  round: Round;
  rsvp: Schemas['MemberRsvp'];
  onPress: () => void;
}

export function MemberRsvpRow({round, rsvp, onPress}: MemberRsvpRowProps) {
  const {member} = rsvp;
  const response = rsvp.response ?? 'none';
  const group = findMemberGroup(round, member.id);
  // A member who has not added a name yet is known to the admin by their number.
  const phone = useUnnamedMemberPhone(member);
  return (
    <MemberRow
      member={member}
      title={phone && formatPhone(phone)}
      subtitle={
        group
          ? t('groups.number', {number: group.number})
          : describeCompany(member)
      }
      accessory={
        <Badge
          label={t(`rsvp.counts.${response}`)}
          tone={RESPONSE_TONES[response]}
        />
      }
      hasChevron={false}
      onPress={round.status === 'cancelled' ? undefined : onPress}
    />
  );
}

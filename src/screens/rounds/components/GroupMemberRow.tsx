import {Badge} from '../../../components/Badge';
import {MemberRow} from '../../../components/Row';
import type {MemberSummary} from '../../../services/types';
import {describeCompany} from '../../../utils/helpers/memberDisplay';
import {useDirectory} from '../../../utils/hooks/useDirectory';
import {useMemberLink} from '../../../utils/hooks/useMemberLink';
import {useProfile} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';

interface GroupMemberRowProps {
  member: MemberSummary;
  subtitle?: string;
  /** Marks the member if we have never shared a round. */
  isUpcomingPartner?: boolean;
}

/** Opens the member's directory entry. Inactive and unnamed members have none. */
export function GroupMemberRow({
  member,
  subtitle = describeCompany(member),
  isUpcomingPartner = false,
}: GroupMemberRowProps) {
  const openMember = useMemberLink(member);
  const isMe = useProfile().id === member.id;
  const directoryEntry = useDirectory().data?.find(
    entry => entry.id === member.id,
  );
  const isNewToMe =
    isUpcomingPartner && !isMe && directoryEntry?.sharedRoundCount === 0;
  return (
    <MemberRow
      member={member}
      title={isMe ? t('common.you') : undefined}
      subtitle={subtitle}
      accessory={
        isNewToMe && <Badge tone="info" label={t('groups.newToYou')} />
      }
      onPress={openMember}
    />
  );
}

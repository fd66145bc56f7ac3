import {View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Avatar} from '../../../../components/Avatar';
import {Badge, type BadgeProps} from '../../../../components/Badge';
import {Row} from '../../../../components/Row';
import type {AdminMember} from '../../../../services/adminMemberService';
import {getDisplayName} from '../../../../utils/helpers/memberDisplay';
import {formatPhone} from '../../../../utils/helpers/phoneNumbers';
import {t} from '../../../../utils/i18n';

function getBadge(member: AdminMember): BadgeProps | undefined {
  if (member.status === 'inactive') {
    return {label: t('adminMembers.inactive')};
  }
  if (member.isAdmin) {
    return {label: t('adminMembers.admin'), tone: 'info'};
  }
  return member.lastSignInAt
    ? undefined
    : {label: t('adminMembers.notSignedIn'), tone: 'warning'};
}

interface AdminMemberRowProps {
  member: AdminMember;
  /** Replaces the phone number. */
  subtitle?: string;
  onPress?: () => void;
}

/** The badge wraps below the text where both do not fit, so the phone number is never cut. */
export function AdminMemberRow({
  member,
  subtitle = formatPhone(member.phone),
  onPress,
}: AdminMemberRowProps) {
  const badge = getBadge(member);
  return (
    <Row onPress={onPress}>
      <Avatar member={member} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View className="max-w-full">
          <AppText variant="strong" numberOfLines={2}>
            {getDisplayName(member)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        </View>
        {badge && <Badge {...badge} />}
      </View>
    </Row>
  );
}

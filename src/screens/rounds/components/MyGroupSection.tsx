import {useNavigation} from '@react-navigation/native';
import {Card, RowCard} from '../../../components/Card';
import {IconLabel} from '../../../components/IconLabel';
import {SectionHeader} from '../../../components/SectionHeader';
import type {Round} from '../../../services/types';
import {findMemberGroup, isUnplayed} from '../../../utils/helpers/rounds';
import {useLeague} from '../../../utils/hooks/useLeague';
import {useProfile} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';
import {appendStartTime, describeMissingGroup} from '../roundText';
import {GroupMemberRow} from './GroupMemberRow';

export function MyGroupSection({round}: {round: Round}) {
  const navigation = useNavigation();
  const profile = useProfile();
  const {timeZone} = useLeague();
  const myGroup = findMemberGroup(round, profile.id);
  const partners =
    myGroup?.members.filter(member => member.id !== profile.id) ?? [];
  const allGroupsAction = {
    label: t('groups.allGroups'),
    onPress: () => navigation.navigate('AllGroups', {roundId: round.id}),
  };
  return (
    <>
      <SectionHeader
        title={
          myGroup
            ? appendStartTime(t('groups.myGroup'), myGroup, timeZone)
            : t('groups.myGroup')
        }
        action={round.groups.length > 0 ? allGroupsAction : undefined}
      />
      {partners.length > 0 ? (
        <RowCard>
          {partners.map(member => (
            <GroupMemberRow
              key={member.id}
              member={member}
              isUpcomingPartner={isUnplayed(round)}
            />
          ))}
        </RowCard>
      ) : (
        <Card>
          <IconLabel
            icon="group"
            label={myGroup ? t('groups.alone') : describeMissingGroup(round)}
          />
        </Card>
      )}
    </>
  );
}

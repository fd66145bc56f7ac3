import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card, RowCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {MenuRow} from '../../../components/Row';
import {StatRow} from '../../../components/StatRow';
import {TextCard} from '../../../components/TextCard';
import type {DirectoryEntry} from '../../../services/types';
import {
  describePosition,
  getIndustryLabel,
} from '../../../utils/helpers/memberDisplay';
import {useLinks} from '../../../utils/hooks/useLinks';
import {t} from '../../../utils/i18n';

function MemberHeading({entry}: {entry: DirectoryEntry}) {
  const position = describePosition(entry);
  return (
    <View className="items-center gap-1">
      <View className="mb-1 rounded-full bg-surface p-1">
        <Avatar member={entry} size={104} />
      </View>
      <AppText
        role="heading"
        variant="title"
        className="max-w-full text-center">
        {entry.name}
      </AppText>
      {position !== '' && (
        <AppText
          variant="caption"
          color="secondary"
          className="max-w-full text-center">
          {position}
        </AppText>
      )}
      <View className="mt-1 max-w-full">
        <Badge tone="success" label={getIndustryLabel(entry.industry)} />
      </View>
    </View>
  );
}

function ContactButtons({name, phone}: {name: string; phone: string}) {
  const {openCall, openTextMessage} = useLinks();
  return (
    <View className="flex-row gap-2">
      <Button
        label={t('memberDetail.call')}
        accessibilityLabel={t('memberDetail.callMember', {name})}
        icon="call"
        variant="outline"
        size="small"
        className="flex-1"
        onPress={() => openCall(phone)}
      />
      <Button
        label={t('memberDetail.text')}
        accessibilityLabel={t('memberDetail.textMember', {name})}
        icon="message"
        variant="outline"
        size="small"
        className="flex-1"
        onPress={() => openTextMessage(phone)}
      />
    </View>
  );
}

interface MemberProfileProps {
  entry: DirectoryEntry;
  isMine: boolean;
}

export function MemberProfile({entry, isMine}: MemberProfileProps) {
  const stats = [
    {label: t('memberDetail.roundsPlayed'), count: entry.roundsPlayedCount},
    {label: t('memberDetail.referralsGiven'), count: entry.referralsGivenCount},
    {
      label: t('memberDetail.referralsReceived'),
      count: entry.referralsReceivedCount,
    },
  ];
  return (
    <>
      <MemberHeading entry={entry} />
      {!isMine && entry.phone !== null && (
        <ContactButtons name={entry.name} phone={entry.phone} />
      )}
      <Card className="px-2">
        <StatRow stats={stats} />
      </Card>
      {entry.bio !== '' && (
        <TextCard label={t('memberDetail.about')} text={entry.bio} />
      )}
      {isMine ? (
        <Notice message={t('memberDetail.ownEntry')} />
      ) : (
        <RowCard>
          <MenuRow
            icon="flag"
            label={t('memberDetail.sharedRounds', {
              count: entry.sharedRoundCount,
            })}
          />
        </RowCard>
      )}
    </>
  );
}

import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Skeleton, TextLinesSkeleton} from '../../../components/Skeleton';
import type {TalkingPoints} from '../../../services/talkingPointsService';
import {
  describePosition,
  getIndustryLabel,
} from '../../../utils/helpers/memberDisplay';
import {t} from '../../../utils/i18n';
import {GroupMemberRow} from './GroupMemberRow';

const CARD_CLASS = 'gap-2 rounded-card bg-surface px-4 pb-4 pt-1.5';

export function PartnerCard({
  member,
  bullets,
}: TalkingPoints['partners'][number]) {
  return (
    <View className={CARD_CLASS}>
      <View className="-mb-2">
        <GroupMemberRow
          member={member}
          subtitle={
            describePosition(member) || getIndustryLabel(member.industry)
          }
        />
      </View>
      {bullets.length === 0 && (
        <AppText color="secondary">{t('talkingPoints.tooLittleData')}</AppText>
      )}
      {bullets.map((bullet, index) => (
        <View key={index} role="listitem" className="flex-row gap-2.5">
          <View className="mt-2 h-1.5 w-1.5 rounded-full bg-info" />
          <AppText selectable className="flex-1">
            {bullet}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function PartnerCardSkeleton() {
  return (
    <View className={CARD_CLASS}>
      <View className="flex-row items-center gap-3 py-2.5">
        <Skeleton className="h-11 w-11 rounded-full" />
        <TextLinesSkeleton />
      </View>
      <Skeleton className="mb-1.5 h-3.5 rounded-full" />
      <Skeleton className="mb-1.5 h-3.5 w-5/6 rounded-full" />
      <Skeleton className="h-3.5 w-2/3 rounded-full" />
    </View>
  );
}

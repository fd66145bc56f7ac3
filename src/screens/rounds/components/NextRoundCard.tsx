import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CourseArtwork} from '../../../components/artwork/CourseArtwork';
import {Badge} from '../../../components/Badge';
import {IconLabel} from '../../../components/IconLabel';
import type {Round} from '../../../services/types';
import {formatDay, formatTimeWithZone} from '../../../utils/helpers/leagueTime';
import {
  findMemberGroup,
  getFormatLabel,
  getRsvpState,
} from '../../../utils/helpers/rounds';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {useProfile} from '../../../utils/hooks/useProfile';
import {useRsvp} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {
  describeDaysUntil,
  describeDeadline,
  describeMissingGroup,
} from '../roundText';
import {HeroFoursome} from './HeroFoursome';
import {RsvpButtons} from './RsvpButtons';

interface NextRoundCardProps {
  savedRound: Round;
  onPress: () => void;
}

export function NextRoundCard({savedRound, onPress}: NextRoundCardProps) {
  const {round, sendRsvp} = useRsvp(savedRound);
  const clock = useLeagueClock(round.rsvpDeadline);
  const myGroup = findMemberGroup(round, useProfile().id);
  const isRsvpOpen = getRsvpState(round, clock.now) === 'open';
  const isIn = round.myRsvp === 'in';

  return (
    <View className="overflow-hidden rounded-hero bg-brand">
      <Pressable
        role="button"
        onPress={onPress}
        className="p-[18px] active:opacity-80">
        <CourseArtwork className="-bottom-[26px]" />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="overline" color="accent">
            {t('rounds.nextRound', {day: describeDaysUntil(round, clock)})}
          </AppText>
          <Badge
            label={t(
              `rsvp.statuses.${round.myRsvp ?? (isRsvpOpen ? 'none' : 'missed')}`,
            )}
            tone={isIn ? 'accent' : 'onBrand'}
            icon={isIn ? 'check' : undefined}
          />
        </View>
        <View className="mr-[72px] mt-1.5">
          <AppText
            variant="display"
            color="on-brand"
            maxFontSizeMultiplier={1.5}>
            {formatDay(round.date, clock)}
          </AppText>
          <AppText variant="strong" color="on-brand" numberOfLines={3}>
            {round.courseName}
          </AppText>
          <View className="-ml-px mt-3 flex-row flex-wrap gap-1.5">
            <Badge
              tone="onBrand"
              icon="clock"
              label={formatTimeWithZone(round.teeTime, clock.timeZone)}
            />
            <Badge tone="onBrand" icon="flag" label={getFormatLabel(round)} />
          </View>
        </View>
      </Pressable>
      <View className="gap-3 px-[18px] pb-[18px] pt-1">
        {myGroup ? (
          <HeroFoursome group={myGroup} onPress={onPress} />
        ) : (
          <IconLabel
            icon="group"
            color="on-brand-secondary"
            label={describeMissingGroup(round)}
          />
        )}
        {isRsvpOpen && (
          <>
            <RsvpButtons round={round} appearance="hero" onRespond={sendRsvp} />
            <AppText
              variant="label"
              color="on-brand-secondary"
              className="text-center">
              {`${describeDeadline(round, clock)} · ${t('rsvp.inCount', {count: round.inCount})}`}
            </AppText>
          </>
        )}
        {!isRsvpOpen && !myGroup && (
          <IconLabel
            icon="lock"
            color="on-brand-secondary"
            label={t('rsvp.closed')}
          />
        )}
      </View>
    </View>
  );
}

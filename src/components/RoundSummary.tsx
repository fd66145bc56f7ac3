import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {Round} from '../services/types';
import {
  formatDate,
  formatTime,
  isInCurrentYear,
} from '../utils/helpers/leagueTime';
import {getFormatLabel} from '../utils/helpers/rounds';
import {useLeagueClock} from '../utils/hooks/useLeague';
import {t} from '../utils/i18n';
import {AppText} from './AppText';
import {Badge, type BadgeProps} from './Badge';
import {Card} from './Card';
import {Skeleton, TextLinesSkeleton} from './Skeleton';

const STATUS_TONES = {
  scheduled: 'neutral',
  pairings_posted: 'success',
  completed: 'neutral',
  cancelled: 'danger',
} as const;

export function getRoundStatusBadge({status}: Round): BadgeProps {
  return {label: t(`roundStatuses.${status}`), tone: STATUS_TONES[status]};
}

interface RoundSummaryProps {
  round: Round;
  onPress: () => void;
  /** A third line, under the time and format. */
  detail?: ReactNode;
  badge?: BadgeProps;
}

/** A round's date tile, course, time and format, as the top of a Card. */
export function RoundSummary({
  round,
  onPress,
  detail,
  badge,
}: RoundSummaryProps) {
  const clock = useLeagueClock();
  const subtitleParts = [
    `${formatDate(round.date, 'EEE')} ${formatTime(round.teeTime, clock.timeZone)}`,
    getFormatLabel(round),
    !isInCurrentYear(round.date, clock) && formatDate(round.date, 'yyyy'),
  ];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 active:opacity-60">
      <View className="min-w-13 items-center rounded-field bg-muted px-2 pb-1 pt-2">
        <AppText
          variant="overline"
          color="secondary"
          maxFontSizeMultiplier={1.4}>
          {formatDate(round.date, 'MMM')}
        </AppText>
        <AppText variant="title" maxFontSizeMultiplier={1.4}>
          {formatDate(round.date, 'd')}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {round.courseName}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {subtitleParts.filter(Boolean).join(' · ')}
        </AppText>
        {detail}
        {badge && (
          <View className="mt-1 items-start">
            <Badge {...badge} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

export function RoundCardsSkeleton({
  cardCount = 6,
  children,
}: {
  cardCount?: number;
  children?: ReactNode;
}) {
  return Array.from({length: cardCount}, (_, index) => (
    <Card key={index} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-14 w-13 rounded-field" />
        <TextLinesSkeleton />
      </View>
      {children}
    </Card>
  ));
}

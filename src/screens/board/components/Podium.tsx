import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/artwork/Glow';
import {Avatar} from '../../../components/Avatar';
import type {BoardMetric, RankingRow} from '../../../services/boardService';
import {describeStanding, getStandingName} from '../../../utils/helpers/board';
import {useMemberLink} from '../../../utils/hooks/useMemberLink';
import {t} from '../../../utils/i18n';
import {StandingTarget} from './StandingTarget';

const MAX_FONT_SCALE = 1.4;

/** Indexed by rank minus one, so tied members get equal steps. */
const STEPS = [
  {
    ordinal: 'first',
    color: 'gold',
    ringClass: 'border-gold',
    heightClass: 'pb-8',
    avatarSize: 64,
  },
  {
    ordinal: 'second',
    color: 'silver',
    ringClass: 'border-silver',
    heightClass: 'pb-4',
    avatarSize: 52,
  },
  {
    ordinal: 'third',
    color: 'bronze',
    ringClass: 'border-bronze',
    heightClass: 'pb-1',
    avatarSize: 52,
  },
] as const;

/** Row indexes from left to right. The first row stands in the middle. */
const COLUMN_ORDER = [1, 0, 2];

interface PodiumStepProps {
  row: RankingRow;
  metric: BoardMetric;
  isMine: boolean;
}

function PodiumStep({row, metric, isMine}: PodiumStepProps) {
  const step = STEPS[row.rank - 1] ?? STEPS[2];
  return (
    <StandingTarget
      accessibilityLabel={describeStanding(row, metric, isMine)}
      onPress={useMemberLink(row.member)}
      className="flex-1 items-center gap-1">
      <View className={`rounded-full border-2 p-[3px] ${step.ringClass}`}>
        <Avatar member={row.member} size={step.avatarSize} />
      </View>
      <AppText
        variant={isMine ? 'labelStrong' : 'label'}
        color={isMine ? 'accent' : 'on-brand'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="max-w-full text-center">
        {getStandingName(row, isMine)}
      </AppText>
      <View
        className={`w-full items-center rounded-t-field pt-2 ${step.heightClass} ${isMine ? 'bg-accent' : 'bg-on-brand/10'}`}>
        <AppText
          variant="overline"
          color={isMine ? 'on-accent' : step.color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`board.podiumRanks.${step.ordinal}`)}
        </AppText>
        <AppText
          variant="title"
          color={isMine ? 'on-accent' : 'on-brand'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {row.count}
        </AppText>
      </View>
    </StandingTarget>
  );
}

interface PodiumProps {
  /** The board's first three rows. */
  rows: RankingRow[];
  metric: BoardMetric;
  myId: string;
}

export function Podium({rows, metric, myId}: PodiumProps) {
  return (
    <View className="mb-3 flex-row items-end gap-2 overflow-hidden rounded-hero bg-brand px-3.5 pt-4">
      <Glow
        color="accent"
        opacity={0.4}
        className="inset-x-0 -top-[170px] h-[380px]"
      />
      {COLUMN_ORDER.flatMap(index => rows[index] ?? []).map(row => (
        <PodiumStep
          key={row.member.id}
          row={row}
          metric={metric}
          isMine={row.member.id === myId}
        />
      ))}
    </View>
  );
}

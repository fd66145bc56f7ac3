import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {FLOATING_SHADOW} from '../../../constants/theme';
import type {BoardMetric} from '../../../services/boardService';
import {
  describeStanding,
  getStandingName,
  type Standing,
} from '../../../utils/helpers/board';
import {useMemberLink} from '../../../utils/hooks/useMemberLink';
import {t} from '../../../utils/i18n';
import {StandingTarget} from './StandingTarget';

const ROW_CLASS = 'flex-row items-center gap-3';

interface StandingCellsProps {
  standing: Standing;
  isMine: boolean;
}

function StandingCells({standing, isMine}: StandingCellsProps) {
  const color = isMine ? 'on-accent' : 'foreground';
  return (
    <>
      <AppText
        variant="labelStrong"
        color={isMine ? 'on-accent' : 'secondary'}
        className="min-w-6 text-center">
        {standing.rank ?? t('board.noRank')}
      </AppText>
      <Avatar member={standing.member} size={40} />
      <AppText
        variant="strong"
        color={color}
        numberOfLines={2}
        className="min-w-0 flex-1">
        {getStandingName(standing, isMine)}
      </AppText>
      <AppText variant="heading" color={color}>
        {standing.count}
      </AppText>
    </>
  );
}

export function StandingRow({
  standing,
  metric,
  isMine,
}: StandingCellsProps & {metric: BoardMetric}) {
  const appearanceClass = isMine
    ? 'my-1.5 rounded-[18px] bg-accent py-1.5'
    : 'py-2.5';
  return (
    <StandingTarget
      accessibilityLabel={describeStanding(standing, metric, isMine)}
      onPress={useMemberLink(standing.member)}
      className={`-mx-2.5 px-2.5 ${ROW_CLASS} ${appearanceClass}`}>
      <StandingCells standing={standing} isMine={isMine} />
    </StandingTarget>
  );
}

interface PinnedStandingRowProps {
  standing: Standing;
  metric: BoardMetric;
  onPress?: () => void;
}

export function PinnedStandingRow({
  standing,
  metric,
  onPress,
}: PinnedStandingRowProps) {
  const description = describeStanding(standing, metric, true);
  return (
    <View className="rounded-[20px] bg-accent" style={FLOATING_SHADOW}>
      <StandingTarget
        accessibilityLabel={t('board.pinnedRow', {description})}
        onPress={onPress}
        className={`px-4 py-2 ${ROW_CLASS}`}>
        <StandingCells standing={standing} isMine />
      </StandingTarget>
    </View>
  );
}

import type {BoardMetric, RankingRow} from '../../services/boardService';
import {t} from '../i18n';
import {getDisplayName} from './memberDisplay';

const PODIUM_SIZE = 3;

/** A board row. `rank` is null for a member with no count. */
export interface Standing extends Omit<RankingRow, 'rank'> {
  rank: number | null;
}

/** With fewer than PODIUM_SIZE rows there is no podium. */
export function splitPodium(rows: RankingRow[]): {
  podiumRows: RankingRow[];
  listRows: RankingRow[];
} {
  const podiumSize = rows.length < PODIUM_SIZE ? 0 : PODIUM_SIZE;
  return {
    podiumRows: rows.slice(0, podiumSize),
    listRows: rows.slice(podiumSize),
  };
}

export function getStandingName({member}: Standing, isMine: boolean): string {
  return isMine ? t('common.you') : getDisplayName(member);
}

/** Returns "Rank 4, Daniel Cho, 7 referrals", for screen readers. */
export function describeStanding(
  standing: Standing,
  metric: BoardMetric,
  isMine: boolean,
): string {
  const {rank, count} = standing;
  const name = getStandingName(standing, isMine);
  const total = t(`board.${metric}.count`, {count});
  return rank === null
    ? t('board.unrankedRow', {name, total})
    : t('board.rankedRow', {rank, name, total});
}

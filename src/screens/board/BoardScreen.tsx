import {useState} from 'react';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {TabScreen} from '../../components/layout/TabScreen';
import {QueryContent} from '../../components/QueryContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {BoardMetric, BoardPeriod} from '../../services/boardService';
import {
  BOARD_METRICS,
  BOARD_PERIODS,
  useBoard,
} from '../../utils/hooks/useBoard';
import {t} from '../../utils/i18n';
import {BoardSkeleton} from './components/BoardSkeleton';
import {RankingList} from './components/RankingList';

export function BoardScreen() {
  const [metric, setMetric] = useState<BoardMetric>('referrals');
  const [period, setPeriod] = useState<BoardPeriod>('season');
  const boardQuery = useBoard(metric, period);

  const controls = (
    <>
      <SegmentedControl
        options={BOARD_METRICS.map(value => ({
          value,
          label: t(`board.${value}.label`),
        }))}
        value={metric}
        onChange={setMetric}
      />
      <ChipGroup
        accessibilityLabel={t('board.period')}
        options={BOARD_PERIODS.map(value => ({
          value,
          label: t(`board.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );

  return (
    <TabScreen title={t('tabs.board')} controls={controls}>
      <QueryContent
        query={boardQuery}
        skeleton={<BoardSkeleton />}
        errorTitle={t('board.errorTitle')}>
        {rows => (
          <RankingList
            key={`${metric} ${period}`}
            rows={rows}
            metric={metric}
            onRefresh={boardQuery.refetch}
            emptyState={
              <EmptyState
                icon="trophy"
                title={t(`board.${metric}.emptyTitle.${period}`)}
                message={t(`board.${metric}.emptyMessage`)}
              />
            }
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}

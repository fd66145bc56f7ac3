import {useContext, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {RowCardSlice} from '../../../components/Card';
import {ContentInsetsContext} from '../../../components/layout/insets';
import {ScreenList} from '../../../components/layout/ScreenList';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import type {RefreshHandler} from '../../../components/layout/useRefreshControl';
import type {BoardMetric, RankingRow} from '../../../services/boardService';
import {splitPodium} from '../../../utils/helpers/board';
import {useProfile} from '../../../utils/hooks/useProfile';
import {useRowVisibility, type RowPosition} from '../useRowVisibility';
import {Podium} from './Podium';
import {PinnedStandingRow, StandingRow} from './StandingRow';

const PINNED_ROW_MARGIN = 10;
const PINNED_ROW_INSET = 64 + PINNED_ROW_MARGIN;

function getRowPosition(index: number, podiumSize: number): RowPosition {
  if (index === -1) {
    return null;
  }
  return index < podiumSize ? 'header' : index - podiumSize;
}

interface RankingListProps {
  rows: RankingRow[];
  metric: BoardMetric;
  emptyState: ReactNode;
  onRefresh: RefreshHandler;
}

export function RankingList({
  rows,
  metric,
  emptyState,
  onRefresh,
}: RankingListProps) {
  const profile = useProfile();
  const {top, bottom: tabBarInset = 0} = useContext(ContentInsetsContext);
  const {podiumRows, listRows} = useMemo(() => splitPodium(rows), [rows]);
  const myIndex = rows.findIndex(row => row.member.id === profile.id);
  const myRow = rows[myIndex];
  const {isVisible, scrollToRow, listProps} = useRowVisibility(
    getRowPosition(myIndex, podiumRows.length),
    tabBarInset,
  );

  const pinnedRow = (
    <PinnedStandingRow
      standing={myRow ?? {rank: null, count: 0, member: profile}}
      metric={metric}
      onPress={myRow && scrollToRow}
    />
  );

  if (rows.length === 0) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        {emptyState}
        {pinnedRow}
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ContentInsetsContext
        value={{top, bottom: tabBarInset + PINNED_ROW_INSET}}>
        <ScreenList
          {...listProps}
          data={listRows}
          keyExtractor={row => row.member.id}
          renderItem={({item, index}) => (
            <RowCardSlice index={index} rowCount={listRows.length}>
              <StandingRow
                standing={item}
                metric={metric}
                isMine={item === myRow}
              />
            </RowCardSlice>
          )}
          ListHeaderComponent={
            podiumRows.length > 0 ? (
              <Podium rows={podiumRows} metric={metric} myId={profile.id} />
            ) : null
          }
          onRefresh={onRefresh}
        />
      </ContentInsetsContext>
      {!isVisible && (
        <View
          className="absolute inset-x-5"
          style={{bottom: tabBarInset + PINNED_ROW_MARGIN}}>
          {pinnedRow}
        </View>
      )}
    </>
  );
}

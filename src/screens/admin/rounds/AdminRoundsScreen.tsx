import {useState} from 'react';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {CardGap} from '../../../components/layout/CardGap';
import {
  loadNextPage,
  NextPageFooter,
} from '../../../components/layout/NextPageFooter';
import {ScreenList} from '../../../components/layout/ScreenList';
import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import {RoundCardsSkeleton} from '../../../components/RoundSummary';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {StackScreenProps} from '../../../navigation/types';
import {usePastRounds, useUpcomingRounds} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {AdminRoundCard} from './components/AdminRoundCard';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: t('rounds.upcoming')},
  {value: 'past', label: t('adminRounds.past')},
] as const;

export function AdminRoundsScreen({
  navigation,
}: StackScreenProps<'AdminRounds'>) {
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');
  const upcomingQuery = useUpcomingRounds();
  const pastQuery = usePastRounds();

  function openNewRoundForm() {
    navigation.navigate('AdminRoundForm', {});
  }

  const {query, errorTitle, ...listProps} = {
    upcoming: {
      query: upcomingQuery,
      errorTitle: t('rounds.errorTitle'),
      emptyState: (
        <EmptyState
          icon="calendarAdd"
          title={t('adminRounds.emptyTitle')}
          message={t('adminRounds.emptyMessage')}
          action={{
            label: t('adminRounds.schedule'),
            icon: 'add',
            onPress: openNewRoundForm,
          }}
        />
      ),
    },
    past: {
      query: pastQuery,
      errorTitle: t('rounds.pastErrorTitle'),
      emptyState: (
        <EmptyState
          icon="flag"
          title={t('rounds.pastEmptyTitle')}
          message={t('rounds.pastEmptyMessage')}
        />
      ),
      ListFooterComponent: <NextPageFooter query={pastQuery} />,
      onEndReached: () => loadNextPage(pastQuery),
    },
  }[period];

  return (
    <StackScreen
      title={t('adminRounds.title')}
      action={
        <IconButton
          icon="add"
          variant="accent"
          accessibilityLabel={t('adminRounds.add')}
          onPress={openNewRoundForm}
        />
      }>
      <View className="px-5 pb-3">
        <SegmentedControl
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <QueryContent
        key={period}
        query={query}
        skeleton={<RoundCardsSkeleton />}
        errorTitle={errorTitle}>
        {rounds => (
          <ScreenList
            {...listProps}
            data={rounds}
            keyExtractor={round => round.id}
            ItemSeparatorComponent={CardGap}
            onRefresh={query.refetch}
            renderItem={({item}) => (
              <AdminRoundCard
                round={item}
                onPress={() =>
                  navigation.navigate('AdminRound', {roundId: item.id})
                }
              />
            )}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {BrandStatusBar} from '../../components/layout/BrandStatusBar';
import {OfflineBar} from '../../components/layout/OfflineBar';
import {ScreenBody} from '../../components/layout/ScreenBody';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {StackScreen} from '../../components/layout/StackScreen';
import {QueryContent} from '../../components/QueryContent';
import {MenuRow} from '../../components/Row';
import {RowListSkeleton, Skeleton} from '../../components/Skeleton';
import {TextCard} from '../../components/TextCard';
import type {StackScreenProps} from '../../navigation/types';
import {findMemberGroup, isUnplayed} from '../../utils/helpers/rounds';
import {useProfile} from '../../utils/hooks/useProfile';
import {useRound} from '../../utils/hooks/useRounds';
import {t} from '../../utils/i18n';
import {AddToCalendarButton} from './components/AddToCalendarButton';
import {MyGroupSection} from './components/MyGroupSection';
import {
  RoundBanner,
  RoundTitleBar,
  useTitleBarHeight,
} from './components/RoundBanner';
import {RsvpCard} from './components/RsvpCard';

const SKELETON = (
  <>
    <Skeleton className="h-[130px] rounded-hero" />
    <Skeleton className="h-[160px] rounded-card" />
    <RowListSkeleton rowCount={3} />
  </>
);

export function RoundDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RoundDetail'>) {
  const {roundId} = route.params;
  const roundQuery = useRound(roundId);
  const profile = useProfile();
  const titleBarHeight = useTitleBarHeight();
  const [isScrolled, setIsScrolled] = useState(false);
  const round = roundQuery.data;

  if (!round) {
    return (
      <StackScreen>
        <QueryContent
          query={roundQuery}
          skeleton={SKELETON}
          errorTitle={t('roundDetail.errorTitle')}
        />
      </StackScreen>
    );
  }

  const banner = (
    <>
      <RoundBanner round={round} />
      <OfflineBar />
    </>
  );
  const footer = isUnplayed(round) && (
    <View className="flex-row flex-wrap gap-2">
      <AddToCalendarButton round={round} />
      <Button
        label={t('talkingPoints.title')}
        icon="magic"
        size="small"
        isDisabled={!findMemberGroup(round, profile.id)}
        onPress={() => navigation.navigate('TalkingPoints', {roundId})}
        className="grow"
      />
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <BrandStatusBar />
      <RoundTitleBar title={round.courseName} isScrolled={isScrolled} />
      <ScreenBody footer={footer}>
        <ScreenScrollView
          banner={banner}
          refreshOffset={titleBarHeight}
          onScroll={event =>
            setIsScrolled(event.nativeEvent.contentOffset.y !== 0)
          }
          onRefresh={roundQuery.refetch}>
          <RsvpCard key={round.id} savedRound={round} />
          {round.status !== 'cancelled' && <MyGroupSection round={round} />}
          {round.formatNote !== '' && (
            <TextCard label={t('roundDetail.format')} text={round.formatNote} />
          )}
          {round.notes !== '' && (
            <TextCard label={t('roundDetail.notes')} text={round.notes} />
          )}
          {profile.isAdmin && (
            <RowCard>
              <MenuRow
                icon="admin"
                label={t('roundDetail.manage')}
                onPress={() => navigation.navigate('AdminRound', {roundId})}
              />
            </RowCard>
          )}
        </ScreenScrollView>
      </ScreenBody>
    </View>
  );
}

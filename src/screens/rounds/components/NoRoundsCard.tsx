import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CourseArtwork} from '../../../components/artwork/CourseArtwork';
import {Card, RowCard} from '../../../components/Card';
import {MenuRow} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {useProfile} from '../../../utils/hooks/useProfile';
import {usePastRounds} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';

/** Stands in for the hero card. An admin also gets the steps that fill the league. */
export function NoRoundsCard() {
  const navigation = useNavigation();
  const {isAdmin} = useProfile();
  const hasHistory = Boolean(usePastRounds().data?.length);
  return (
    <>
      <View className="min-h-[190px] gap-1.5 overflow-hidden rounded-hero bg-brand p-[18px] pr-28">
        <CourseArtwork className="-bottom-5" />
        <AppText variant="overline" color="accent">
          {hasHistory ? t('rounds.upNext') : t('rounds.welcome')}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          color="on-brand"
          maxFontSizeMultiplier={1.5}>
          {t('rounds.emptyTitle')}
        </AppText>
      </View>
      {isAdmin ? (
        <>
          <SectionHeader title={t('rounds.setupTitle')} />
          <RowCard>
            <MenuRow
              icon="userAdd"
              label={t('rounds.addMembers')}
              onPress={() => navigation.navigate('AdminMembers')}
            />
            <MenuRow
              icon="calendarAdd"
              label={
                hasHistory
                  ? t('rounds.scheduleNextRound')
                  : t('rounds.scheduleFirstRound')
              }
              onPress={() => navigation.navigate('AdminRoundForm', {})}
            />
          </RowCard>
        </>
      ) : (
        <Card>
          <AppText color="secondary">{t('rounds.emptyMessage')}</AppText>
        </Card>
      )}
      {hasHistory && (
        <RowCard>
          <MenuRow
            icon="clock"
            label={t('rounds.pastRounds')}
            onPress={() => navigation.navigate('PastRounds')}
          />
        </RowCard>
      )}
    </>
  );
}

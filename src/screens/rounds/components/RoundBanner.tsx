import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {CourseArtwork} from '../../../components/artwork/CourseArtwork';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {BackButton} from '../../../components/layout/TitleBar';
import {getRoundStatusBadge} from '../../../components/RoundSummary';
import type {Round} from '../../../services/types';
import {formatDay, formatTimeWithZone} from '../../../utils/helpers/leagueTime';
import {getFormatLabel} from '../../../utils/helpers/rounds';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {useLinks} from '../../../utils/hooks/useLinks';
import {t} from '../../../utils/i18n';

const TITLE_ROW_HEIGHT = 60;

/** Includes the status bar. */
export function useTitleBarHeight(): number {
  return useSafeAreaInsets().top + TITLE_ROW_HEIGHT;
}

interface RoundTitleBarProps {
  title: string;
  isScrolled: boolean;
}

/** Floats over the banner, and takes its color and title once the banner scrolls away. */
export function RoundTitleBar({title, isScrolled}: RoundTitleBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-5 ${isScrolled ? 'bg-brand' : 'bg-transparent'}`}
      style={{paddingTop: insets.top, height: insets.top + TITLE_ROW_HEIGHT}}>
      <BackButton variant="onBrand" />
      {isScrolled && (
        <AppText
          variant="heading"
          color="on-brand"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1">
          {title}
        </AppText>
      )}
    </View>
  );
}

export function RoundBanner({round}: {round: Round}) {
  const paddingTop = useTitleBarHeight();
  const clock = useLeagueClock();
  const {openMap} = useLinks();
  const {courseName, courseAddress} = round;
  return (
    <View
      className="mb-4 overflow-hidden rounded-b-header bg-brand px-5 pb-5"
      style={{paddingTop}}>
      <CourseArtwork className="bottom-0" />
      <View className="mr-[70px] gap-1">
        <AppText variant="overline" color="accent">
          {`${formatDay(round.date, clock)} · ${formatTimeWithZone(round.teeTime, clock.timeZone)}`}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          color="on-brand"
          maxFontSizeMultiplier={1.5}>
          {courseName}
        </AppText>
        {courseAddress !== '' && (
          <Pressable
            role="link"
            aria-label={t('roundDetail.openMap', {address: courseAddress})}
            onPress={() => openMap(`${courseName}, ${courseAddress}`)}
            className="-my-3 min-h-11 flex-row items-center gap-1.5 py-3 active:opacity-60">
            <Icon name="location" size={16} color="on-brand-secondary" />
            <AppText
              variant="caption"
              color="on-brand-secondary"
              className="shrink underline">
              {courseAddress}
            </AppText>
          </Pressable>
        )}
      </View>
      <View className="mr-[70px] mt-3 flex-row flex-wrap gap-1.5">
        <Badge tone="onBrand" icon="flag" label={getFormatLabel(round)} />
        {round.status !== 'scheduled' && (
          <Badge
            label={getRoundStatusBadge(round).label}
            tone={round.status === 'cancelled' ? 'danger' : 'onBrand'}
          />
        )}
      </View>
    </View>
  );
}

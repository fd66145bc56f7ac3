import {useWindowDimensions, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {CourseArtwork} from '../../../components/artwork/CourseArtwork';
import {Logo} from '../../../components/artwork/Logo';
import {SHORT_SCREEN_HEIGHT} from '../../../constants/theme';
import {t} from '../../../utils/i18n';

/** Shrinks to the logo row on a short screen or while the keyboard is open. */
export function SignInHero() {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isCompact = isKeyboardVisible || height < SHORT_SCREEN_HEIGHT;
  return (
    <View
      className="overflow-hidden rounded-b-header bg-brand px-6"
      style={{paddingTop: insets.top}}>
      <CourseArtwork className={isCompact ? '-bottom-12' : 'bottom-0'} />
      <View className="my-7 flex-row items-center gap-3">
        <Logo size={48} background="brand-raised" />
        <AppText variant="title" color="on-brand" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </AppText>
      </View>
      {!isCompact && (
        <View className="gap-1.5" style={{paddingBottom: height * 0.17}}>
          <AppText
            variant="display"
            color="on-brand"
            maxFontSizeMultiplier={1.2}>
            {t('signIn.headline')}
          </AppText>
          <AppText color="on-brand-secondary" maxFontSizeMultiplier={1.2}>
            {t('signIn.tagline')}
          </AppText>
        </View>
      )}
    </View>
  );
}

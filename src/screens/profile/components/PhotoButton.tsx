import {useState} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Icon} from '../../../components/Icon';
import {SettingsSheet} from '../../../components/SettingsSheet';
import {Sheet} from '../../../components/Sheet';
import {MAX_PHOTO_BYTES} from '../../../constants/limits';
import {useDevice} from '../../../device/DeviceContext';
import type {PhotoSource} from '../../../device/DeviceServices';
import {usePalette} from '../../../utils/hooks/usePalette';
import {useProfile, useSavePhoto} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';
import {showErrorToast} from '../../../utils/toasts';

function UploadProgress({fraction}: {fraction: number}) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('photo.saving')}
      aria-valuenow={percent}
      className="absolute inset-0 items-center justify-center rounded-full bg-brand/75">
      <ActivityIndicator color={palette['on-brand']} />
      {percent > 0 && (
        <AppText variant="badge" color="on-brand">{`${percent}%`}</AppText>
      )}
    </View>
  );
}

/** The member's avatar, which opens the photo actions. `name` is the name being typed. */
export function PhotoButton({name}: {name: string}) {
  const profile = useProfile();
  const {photoPicker} = useDevice();
  const {savePhoto, isPending, uploadedFraction} = useSavePhoto();
  const [openSheet, setOpenSheet] = useState<
    'actions' | 'removal' | 'denied'
  >();
  const closeSheet = () => setOpenSheet(undefined);

  async function pickPhoto(source: PhotoSource) {
    closeSheet();
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'denied') {
      setOpenSheet('denied');
    } else if (result.status === 'unavailable') {
      showErrorToast(t('photo.unavailable'));
    } else if (
      result.status === 'picked' &&
      result.photo.sizeInBytes > MAX_PHOTO_BYTES
    ) {
      showErrorToast(t('photo.tooLarge'));
    } else if (result.status === 'picked') {
      savePhoto(result.photo);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={profile.photoUrl ? t('photo.change') : t('photo.add')}
        disabled={isPending}
        onPress={() => setOpenSheet('actions')}
        className="self-center rounded-full bg-surface p-1 active:opacity-70">
        <View>
          <Avatar member={{...profile, name}} size={84} />
          {isPending && <UploadProgress fraction={uploadedFraction} />}
        </View>
        <View className="absolute bottom-0 right-0 h-[34px] w-[34px] items-center justify-center rounded-full bg-inverse">
          <Icon name="camera" size={18} color="on-inverse" />
        </View>
      </Pressable>
      {openSheet === 'actions' && (
        <Sheet title={t('photo.title')} onClose={closeSheet}>
          <Button
            label={t('photo.library')}
            icon="gallery"
            onPress={() => pickPhoto('library')}
          />
          <Button
            label={t('photo.camera')}
            icon="camera"
            variant="tonal"
            onPress={() => pickPhoto('camera')}
          />
          {profile.photoUrl !== null && (
            <Button
              label={t('photo.remove')}
              icon="trash"
              variant="danger"
              onPress={() => setOpenSheet('removal')}
            />
          )}
        </Sheet>
      )}
      {openSheet === 'removal' && (
        <ConfirmSheet
          icon="trash"
          tone="danger"
          title={t('photo.removeTitle')}
          message={t('photo.removeMessage')}
          confirmLabel={t('photo.remove')}
          onConfirm={() => savePhoto(null)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'denied' && (
        <SettingsSheet
          icon="camera"
          title={t('photo.deniedTitle')}
          message={t('photo.deniedMessage')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

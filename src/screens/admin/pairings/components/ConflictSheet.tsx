import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {IllustratedMessage} from '../../../../components/EmptyState';
import {Sheet} from '../../../../components/Sheet';
import {t} from '../../../../utils/i18n';

interface ConflictSheetProps {
  onPostDraft: () => void;
  onLoadPosted: () => void;
  onClose: () => void;
}

export function ConflictSheet({
  onPostDraft,
  onLoadPosted,
  onClose,
}: ConflictSheetProps) {
  return (
    <Sheet onClose={onClose}>
      <View className="mb-1.5">
        <IllustratedMessage
          icon="warning"
          tone="warning"
          size={64}
          title={t('pairings.conflictTitle')}
          message={t('pairings.conflictMessage')}
        />
      </View>
      <Button label={t('pairings.postDraft')} onPress={onPostDraft} />
      <Button
        label={t('pairings.loadPosted')}
        variant="outline"
        onPress={onLoadPosted}
      />
      <Button label={t('discard.cancel')} variant="tonal" onPress={onClose} />
    </Sheet>
  );
}

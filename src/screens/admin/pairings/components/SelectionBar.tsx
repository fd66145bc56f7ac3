import {View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Avatar} from '../../../../components/Avatar';
import {Button} from '../../../../components/Button';
import {IconButton} from '../../../../components/IconButton';
import type {MemberSummary} from '../../../../services/types';
import {getDisplayName} from '../../../../utils/helpers/memberDisplay';
import {useAnnouncement} from '../../../../utils/hooks/useAnnouncement';
import {t} from '../../../../utils/i18n';
import type {PlayerSelection} from '../usePlayerSelection';

interface SelectionBarProps {
  player: MemberSummary;
  selection: PlayerSelection;
}

/** Keeps the selected player and their actions in view while the groups scroll. */
export function SelectionBar({player, selection}: SelectionBarProps) {
  const name = getDisplayName(player);
  useAnnouncement(t('pairings.selectionAnnouncement', {name}));
  return (
    <View className="gap-2 rounded-card bg-brand p-3">
      <View className="flex-row items-center gap-2.5">
        <Avatar member={player} size={40} />
        <View className="flex-1">
          <AppText
            variant="strong"
            color="on-brand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="on-brand-secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {t('pairings.selectionHint')}
          </AppText>
        </View>
        <IconButton
          icon="close"
          variant="onBrand"
          accessibilityLabel={t('pairings.deselect', {name})}
          onPress={selection.clearSelection}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('pairings.newGroup')}
          icon="add"
          variant="accent"
          size="small"
          className="grow"
          onPress={selection.addToNewGroup}
        />
        {selection.selectedGroupIndex >= 0 && (
          <Button
            label={t('pairings.remove')}
            accessibilityLabel={t('pairings.removeLabel', {name})}
            icon="userRemove"
            variant="onBrand"
            size="small"
            className="grow"
            onPress={() => selection.removeFromGroup(player)}
          />
        )}
      </View>
    </View>
  );
}

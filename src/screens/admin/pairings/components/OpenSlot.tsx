import {Pressable} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Icon} from '../../../../components/Icon';
import {t} from '../../../../utils/i18n';

const MODES = {
  target: {borderClass: 'border-link', color: 'link'},
  picker: {borderClass: 'border-switch-off', color: 'secondary'},
  idle: {borderClass: 'border-border', color: 'secondary'},
} as const;

/** A `target` takes the selected player, a `picker` asks for one, and an `idle` slot is disabled. */
export type SlotMode = keyof typeof MODES;

interface OpenSlotProps {
  mode: SlotMode;
  groupNumber: number;
  onPress: () => void;
}

export function OpenSlot({mode, groupNumber, onPress}: OpenSlotProps) {
  const {borderClass, color} = MODES[mode];
  const action = t(`pairings.slots.${mode}`);
  return (
    <Pressable
      role="button"
      aria-label={t('pairings.slotLabel', {action, number: groupNumber})}
      disabled={mode === 'idle'}
      onPress={() => onPress()}
      className={`min-h-12 grow flex-row items-center justify-center gap-1 rounded-field border border-dashed px-2 active:opacity-60 ${borderClass}`}>
      {mode !== 'idle' && <Icon name="add" size={18} color={color} />}
      <AppText
        variant={mode === 'idle' ? 'caption' : 'labelStrong'}
        color={color}
        className="shrink">
        {action}
      </AppText>
    </Pressable>
  );
}

import {useState} from 'react';
import {View} from 'react-native';
import {Button, type ButtonVariant} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import type {Round, RsvpResponse} from '../../../services/types';
import {formatDate} from '../../../utils/helpers/leagueTime';
import {findMemberGroup} from '../../../utils/helpers/rounds';
import {useProfile} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';

const RESPONSES: RsvpResponse[] = ['in', 'out'];

const VARIANTS = {
  card: {unchecked: 'tonal', in: 'accent', out: 'primary'},
  hero: {unchecked: 'onBrand', in: 'accent', out: 'onBrandSolid'},
} satisfies Record<string, Record<RsvpResponse | 'unchecked', ButtonVariant>>;

interface RsvpButtonsProps {
  round: Round;
  onRespond: (response: RsvpResponse) => void;
  isDisabled?: boolean;
  appearance?: keyof typeof VARIANTS;
}

export function RsvpButtons({
  round,
  onRespond,
  isDisabled,
  appearance = 'card',
}: RsvpButtonsProps) {
  const profile = useProfile();
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);

  function selectResponse(response: RsvpResponse) {
    if (response === 'out' && findMemberGroup(round, profile.id)) {
      setIsConfirmingWithdrawal(true);
    } else if (response !== round.myRsvp) {
      onRespond(response);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('rsvp.groupLabel', {day: formatDate(round.date, 'MMMM d')})}
      className="flex-row gap-2">
      {RESPONSES.map(response => {
        const isChecked = round.myRsvp === response;
        return (
          <Button
            key={response}
            label={t(`rsvp.${response}`)}
            icon={isChecked && response === 'in' ? 'check' : undefined}
            variant={VARIANTS[appearance][isChecked ? response : 'unchecked']}
            size="small"
            isChecked={isChecked}
            isDisabled={isDisabled}
            onPress={() => selectResponse(response)}
            className={`grow basis-[132px] ${response === 'in' ? 'shrink' : 'shrink-0'}`}
          />
        );
      })}
      {isConfirmingWithdrawal && (
        <ConfirmSheet
          icon="group"
          title={t('rsvp.leaveGroupTitle')}
          message={t('rsvp.leaveGroupMessage')}
          confirmLabel={t('rsvp.out')}
          cancelLabel={t('rsvp.keepSpot')}
          onConfirm={() => onRespond('out')}
          onClose={() => setIsConfirmingWithdrawal(false)}
        />
      )}
    </View>
  );
}

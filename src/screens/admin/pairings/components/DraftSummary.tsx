import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import type {Schemas} from '../../../../services/types';
import type {PairingDraft} from '../../../../utils/helpers/pairingDraft';
import {countIntroductions} from '../../../../utils/helpers/pairingGroups';
import {t} from '../../../../utils/i18n';

interface DraftSummaryProps {
  draft: PairingDraft;
  playerCount: number;
  /** The introduction count is omitted while this is undefined. */
  history: Schemas['PairHistory'][] | undefined;
  isSuggesting: boolean;
  onSuggest: () => void;
}

export function DraftSummary({
  draft: {groups, isSuggested},
  playerCount,
  history,
  isSuggesting,
  onSuggest,
}: DraftSummaryProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasManualGroups = groups.length > 0 && !isSuggested;
  return (
    <Card className="flex-row flex-wrap items-center gap-2 py-3 pr-3">
      <View className="max-w-full grow-[99]">
        <AppText variant="strong">
          {t('pairings.assignedCount', {
            count: groups.flat().length,
            playerCount,
          })}
        </AppText>
        {history && (
          <AppText variant="caption" color="secondary">
            {t('pairings.introductionCount', {
              count: countIntroductions(groups, history),
            })}
          </AppText>
        )}
      </View>
      <Button
        label={t('pairings.suggest')}
        icon="magic"
        variant="info"
        size="small"
        className="grow"
        isLoading={isSuggesting}
        onPress={hasManualGroups ? () => setIsConfirming(true) : onSuggest}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="magic"
          tone="info"
          title={t('pairings.replaceTitle')}
          message={t('pairings.replaceMessage')}
          confirmLabel={t('pairings.replaceConfirm')}
          cancelLabel={t('pairings.replaceCancel')}
          onConfirm={onSuggest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

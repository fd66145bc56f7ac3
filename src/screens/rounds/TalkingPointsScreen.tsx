import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconLabel} from '../../components/IconLabel';
import {ScreenBody} from '../../components/layout/ScreenBody';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {StackScreen} from '../../components/layout/StackScreen';
import {Notice} from '../../components/Notice';
import {QueryContent} from '../../components/QueryContent';
import {DAILY_REGENERATION_LIMIT} from '../../constants/limits';
import type {StackScreenProps} from '../../navigation/types';
import {toApiError} from '../../services/ApiError';
import {formatRelativeInstant} from '../../utils/helpers/leagueTime';
import {useLeagueClock} from '../../utils/hooks/useLeague';
import {
  useRegenerateTalkingPoints,
  useTalkingPoints,
} from '../../utils/hooks/useTalkingPoints';
import {t} from '../../utils/i18n';
import {PartnerCard, PartnerCardSkeleton} from './components/PartnerCard';

function SourceLabel({label}: {label: string}) {
  return (
    <IconLabel
      icon="magic"
      iconColor="info"
      label={label}
      className="justify-center"
    />
  );
}

const SKELETON = (
  <>
    <SourceLabel label={t('talkingPoints.writing')} />
    <PartnerCardSkeleton />
    <PartnerCardSkeleton />
    <PartnerCardSkeleton />
  </>
);

function RegenerateFooter({
  roundId,
  remainingCount,
}: {
  roundId: string;
  remainingCount: number;
}) {
  const regeneration = useRegenerateTalkingPoints(roundId);
  // The button stays enabled at zero: the server knows when the league day ends, and says so.
  return (
    <>
      <Button
        label={t('talkingPoints.regenerate')}
        icon="retry"
        variant={remainingCount > 0 ? 'primary' : 'tonal'}
        isLoading={regeneration.isPending}
        onPress={regeneration.mutate}
      />
      <AppText variant="caption" color="secondary" className="text-center">
        {t('talkingPoints.remaining', {
          count: remainingCount,
          limit: DAILY_REGENERATION_LIMIT,
        })}
      </AppText>
    </>
  );
}

export function TalkingPointsScreen({
  route,
}: StackScreenProps<'TalkingPoints'>) {
  const {roundId} = route.params;
  const query = useTalkingPoints(roundId);
  const clock = useLeagueClock();
  // A refusal means that the stored bullets may describe an earlier group.
  const refusal =
    query.error && toApiError(query.error).status !== undefined
      ? query.error
      : null;
  return (
    <StackScreen title={t('talkingPoints.title')} glow="violetCorner">
      <QueryContent
        query={query}
        skeleton={SKELETON}
        errorTitle={t('talkingPoints.errorTitle')}>
        {({partners, generatedAt, remainingRegenerationCount}) => {
          const hasBullets = partners.some(
            partner => partner.bullets.length > 0,
          );
          return (
            <ScreenBody
              footer={
                hasBullets && (
                  <RegenerateFooter
                    roundId={roundId}
                    remainingCount={remainingRegenerationCount}
                  />
                )
              }>
              <ScreenScrollView onRefresh={query.refetch}>
                {refusal && <Notice tone="warning" message={refusal.message} />}
                {hasBullets && (
                  <SourceLabel
                    label={t('talkingPoints.generatedAt', {
                      time: formatRelativeInstant(generatedAt, clock),
                    })}
                  />
                )}
                {partners.map(partner => (
                  <PartnerCard key={partner.member.id} {...partner} />
                ))}
                {partners.length === 0 && (
                  <EmptyState
                    icon="group"
                    tone="info"
                    title={t('talkingPoints.emptyTitle')}
                    message={t('talkingPoints.emptyMessage')}
                  />
                )}
              </ScreenScrollView>
            </ScreenBody>
          );
        }}
      </QueryContent>
    </StackScreen>
  );
}

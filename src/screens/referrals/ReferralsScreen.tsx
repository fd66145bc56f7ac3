import {useCallback, useState} from 'react';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {TabScreen} from '../../components/layout/TabScreen';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {TabScreenProps} from '../../navigation/types';
import type {ReferralDirection} from '../../services/referralService';
import {
  REFERRAL_DIRECTIONS,
  usePendingReferralCount,
  useReferralCreationListener,
} from '../../utils/hooks/useReferrals';
import {t} from '../../utils/i18n';
import {ReferralList} from './components/ReferralList';

export function ReferralsScreen({
  navigation,
  route,
}: TabScreenProps<'Referrals'>) {
  const pendingCount = usePendingReferralCount();
  const [initialDirection] = useState<ReferralDirection>(
    pendingCount > 0 ? 'received' : 'given',
  );
  // The route holds the selection, so each notification tap can change it.
  const direction = route.params?.direction ?? initialDirection;
  // Part of the list's key: a new referral remounts the list, at its top.
  const [createdCount, setCreatedCount] = useState(0);

  useReferralCreationListener(
    useCallback(() => {
      navigation.setParams({direction: 'given'});
      setCreatedCount(count => count + 1);
    }, [navigation]),
  );

  const logAction: ButtonProps = {
    label: t('referrals.log'),
    icon: 'add',
    onPress: () => navigation.navigate('ReferralForm', {}),
  };

  return (
    <TabScreen
      title={t('tabs.referrals')}
      action={
        <IconButton
          icon="add"
          variant="accent"
          accessibilityLabel={logAction.label}
          onPress={logAction.onPress}
        />
      }
      controls={
        <SegmentedControl
          options={REFERRAL_DIRECTIONS.map(value => ({
            value,
            label: t(`referrals.${value}.label`),
            count: value === 'received' ? pendingCount : undefined,
          }))}
          value={direction}
          onChange={value => navigation.setParams({direction: value})}
        />
      }>
      <ReferralList
        key={`${direction} ${createdCount}`}
        direction={direction}
        emptyState={
          <EmptyState
            icon={direction === 'given' ? 'send' : 'members'}
            title={t(`referrals.${direction}.emptyTitle`)}
            message={t(`referrals.${direction}.emptyMessage`)}
            action={direction === 'given' ? logAction : undefined}
          />
        }
      />
    </TabScreen>
  );
}

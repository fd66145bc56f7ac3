import {View} from 'react-native';
import {
  useConnectivityStore,
  useIsOffline,
} from '../../store/connectivityStore';
import {formatRecentInstant} from '../../utils/helpers/leagueTime';
import {useAnnouncement} from '../../utils/hooks/useAnnouncement';
import {useLeagueClock} from '../../utils/hooks/useLeague';
import {t} from '../../utils/i18n';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

function VisibleOfflineBar({className}: {className: string}) {
  const clock = useLeagueClock();
  const lastSyncedAt = useConnectivityStore(state => state.lastSyncedAt);
  useAnnouncement(t('offline.title'));
  return (
    <View
      accessible
      role="status"
      className={`mx-5 flex-row flex-wrap items-center justify-center gap-x-1.5 rounded-field bg-warning-soft px-3 py-[7px] ${className}`}>
      <Icon name="offline" size={16} color="warning" />
      <AppText variant="labelStrong" color="warning">
        {t('offline.title')}
      </AppText>
      {lastSyncedAt !== null && (
        <AppText variant="label" color="warning">
          {t('offline.updatedAt', {
            time: formatRecentInstant(new Date(lastSyncedAt), clock),
          })}
        </AppText>
      )}
    </View>
  );
}

export function OfflineBar({className = 'mb-3'}: {className?: string}) {
  return useIsOffline() ? <VisibleOfflineBar className={className} /> : null;
}

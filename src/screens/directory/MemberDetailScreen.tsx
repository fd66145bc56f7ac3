import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenBody} from '../../components/layout/ScreenBody';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {StackScreen} from '../../components/layout/StackScreen';
import {QueryContent} from '../../components/QueryContent';
import type {StackScreenProps} from '../../navigation/types';
import type {DirectoryEntry} from '../../services/types';
import {getFirstName} from '../../utils/helpers/memberDisplay';
import {useProfile} from '../../utils/hooks/useProfile';
import {t} from '../../utils/i18n';
import {MemberDetailSkeleton} from './components/DirectorySkeletons';
import {MemberProfile} from './components/MemberProfile';
import {useDirectoryEntry} from './useDirectoryEntry';

export function MemberDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MemberDetail'>) {
  const {memberId} = route.params;
  const entryQuery = useDirectoryEntry(memberId);
  const isMine = useProfile().id === memberId;

  function renderFooter(entry: DirectoryEntry) {
    return isMine ? (
      <Button
        label={t('profile.editTitle')}
        icon="edit"
        onPress={() => navigation.navigate('ProfileEdit')}
      />
    ) : (
      <Button
        label={t('memberDetail.logReferral', {name: getFirstName(entry)})}
        icon="add"
        onPress={() =>
          navigation.navigate('ReferralForm', {receiverId: memberId})
        }
      />
    );
  }

  return (
    <StackScreen glow={entryQuery.data ? 'limeCenter' : undefined}>
      <QueryContent
        query={entryQuery}
        skeleton={<MemberDetailSkeleton />}
        errorTitle={t('memberDetail.errorTitle')}>
        {entry => (
          <ScreenBody footer={entry && renderFooter(entry)}>
            <ScreenScrollView onRefresh={entryQuery.refetch}>
              {entry ? (
                <MemberProfile entry={entry} isMine={isMine} />
              ) : (
                <EmptyState
                  icon="userRemove"
                  tone="neutral"
                  title={t('memberDetail.missingTitle')}
                  message={t('memberDetail.missingMessage')}
                  action={{
                    label: t('memberDetail.goBack'),
                    onPress: navigation.goBack,
                  }}
                />
              )}
            </ScreenScrollView>
          </ScreenBody>
        )}
      </QueryContent>
    </StackScreen>
  );
}

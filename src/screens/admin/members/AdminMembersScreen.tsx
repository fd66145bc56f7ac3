import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import {RowListSkeleton, Skeleton} from '../../../components/Skeleton';
import type {StackScreenProps} from '../../../navigation/types';
import {useAdminMembers} from '../../../utils/hooks/useAdminMembers';
import {t} from '../../../utils/i18n';
import {AdminMemberList} from './components/AdminMemberList';

const SKELETON = (
  <>
    <Skeleton className="h-13 rounded-full" />
    <View className="flex-row gap-2">
      <Skeleton className="h-[38px] w-20 rounded-full" />
      <Skeleton className="h-[38px] w-28 rounded-full" />
      <Skeleton className="h-[38px] w-20 rounded-full" />
    </View>
    <RowListSkeleton />
  </>
);

export function AdminMembersScreen({
  navigation,
}: StackScreenProps<'AdminMembers'>) {
  const membersQuery = useAdminMembers();
  return (
    <StackScreen
      title={t('adminMembers.title')}
      action={
        <IconButton
          icon="add"
          variant="accent"
          accessibilityLabel={t('adminMembers.add')}
          onPress={() => navigation.navigate('AdminMemberForm', {})}
        />
      }>
      <ScreenBody
        footer={
          <Button
            label={t('adminMembers.import')}
            icon="upload"
            variant="outline"
            onPress={() => navigation.navigate('RosterImport')}
          />
        }>
        <QueryContent
          query={membersQuery}
          skeleton={SKELETON}
          errorTitle={t('memberSearch.errorTitle')}>
          {members => (
            <AdminMemberList
              members={members}
              onRefresh={membersQuery.refetch}
            />
          )}
        </QueryContent>
      </ScreenBody>
    </StackScreen>
  );
}

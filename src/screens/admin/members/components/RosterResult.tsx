import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../../components/Button';
import {EmptyState} from '../../../../components/EmptyState';
import {ScreenBody} from '../../../../components/layout/ScreenBody';
import {ScreenScrollView} from '../../../../components/layout/ScreenScrollView';
import {Notice} from '../../../../components/Notice';
import type {RosterRow} from '../../../../services/adminMemberService';
import {useAnnouncement} from '../../../../utils/hooks/useAnnouncement';
import {t} from '../../../../utils/i18n';
import {countRows} from '../rosterRows';

interface RosterResultProps {
  rows: RosterRow[];
  onEdit: () => void;
}

export function RosterResult({rows, onEdit}: RosterResultProps) {
  const navigation = useNavigation();
  const title = t('rosterImport.resultTitle', {
    count: countRows(rows, 'valid'),
  });
  const invalidCount = countRows(rows, 'invalid');
  useAnnouncement(title);
  return (
    <ScreenBody
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <ScreenScrollView>
        <EmptyState
          icon="check"
          title={title}
          message={t('rosterImport.resultMessage')}
        />
        {invalidCount > 0 && (
          <Notice
            tone="warning"
            icon="warning"
            message={t('rosterImport.skipped', {count: invalidCount})}
            action={{label: t('rosterImport.fixSkipped'), onPress: onEdit}}
          />
        )}
      </ScreenScrollView>
    </ScreenBody>
  );
}

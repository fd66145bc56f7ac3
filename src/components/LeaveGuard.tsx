import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {t} from '../utils/i18n';
import {ConfirmSheet} from './ConfirmSheet';

interface LeaveGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Asks before a screen with unsaved changes is left, and leaves it once `isSaved` is true. */
export function LeaveGuard({hasChanges, isSaved}: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="warning"
      tone="danger"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}

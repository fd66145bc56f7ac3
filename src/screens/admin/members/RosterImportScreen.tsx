import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {StackScreen} from '../../../components/layout/StackScreen';
import {
  useImportRoster,
  usePreviewRoster,
} from '../../../utils/hooks/useAdminMembers';
import {t} from '../../../utils/i18n';
import {showErrorToast} from '../../../utils/toasts';
import {rosterSchema} from '../../../utils/validation/rosterSchema';
import {RosterPaste} from './components/RosterPaste';
import {RosterPreview} from './components/RosterPreview';
import {RosterResult} from './components/RosterResult';

/** Three steps: paste, preview and result. The form outlives them, so the text is never lost. */
export function RosterImportScreen() {
  const form = useForm({
    resolver: zodResolver(rosterSchema),
    defaultValues: {rosterText: ''},
  });
  const preview = usePreviewRoster();
  const rosterImport = useImportRoster();

  function editRoster() {
    if (!rosterImport.isPending) {
      preview.reset();
      rosterImport.reset();
    }
  }

  function renderStep() {
    if (rosterImport.isSuccess) {
      return <RosterResult rows={rosterImport.data.rows} onEdit={editRoster} />;
    }
    if (preview.isSuccess) {
      return (
        <RosterPreview
          rows={preview.data.rows}
          isImporting={rosterImport.isPending}
          onImport={() =>
            rosterImport.mutate(preview.variables, {onError: showErrorToast})
          }
          onEdit={editRoster}
        />
      );
    }
    return <RosterPaste form={form} onPreview={preview.mutateAsync} />;
  }

  return (
    <StackScreen title={t('rosterImport.title')}>{renderStep()}</StackScreen>
  );
}

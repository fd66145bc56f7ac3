import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Button} from '../../../../components/Button';
import {TextField} from '../../../../components/fields/TextField';
import {FormBody} from '../../../../components/layout/FormBody';
import {LeaveGuard} from '../../../../components/LeaveGuard';
import {Notice} from '../../../../components/Notice';
import {useFormSubmit} from '../../../../utils/hooks/useFormSubmit';
import {t} from '../../../../utils/i18n';
import {showErrorToast} from '../../../../utils/toasts';
import {
  roundSchema,
  type RoundFormValues,
} from '../../../../utils/validation/roundSchema';
import {useRoundSchedule} from '../useRoundSchedule';
import {FormatFields} from './FormatFields';
import {RepeatField} from './RepeatField';
import {DeadlineField, TeeTimeFields} from './ScheduleFields';

interface RoundFormProps {
  initialValues: RoundFormValues;
  /** Only a new round can repeat. */
  isNew: boolean;
  notice?: string;
  onSave: (values: RoundFormValues) => Promise<unknown>;
}

export function RoundForm({
  initialValues,
  isNew,
  notice,
  onSave,
}: RoundFormProps) {
  const form = useForm({
    resolver: zodResolver(roundSchema),
    defaultValues: initialValues,
  });
  const {submitForm, isSubmitting, isSaved} = useFormSubmit(form, onSave);
  const schedule = useRoundSchedule(form);
  const {control, setFocus} = form;
  const submitLabel = isNew
    ? t('roundForm.submit', {count: form.watch('weekCount')})
    : t('common.saveChanges');

  function submitRound() {
    // A picker cannot take focus, so its error may be scrolled out of view.
    if (schedule.deadlineError) {
      showErrorToast(t('roundForm.checkDeadline'));
    }
    submitForm();
  }

  return (
    <>
      <FormBody
        footer={
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitRound}
          />
        }>
        {notice ? <Notice icon="bell" message={notice} /> : null}
        <TextField
          control={control}
          name="courseName"
          label={t('roundForm.course')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('courseAddress')}
        />
        <TextField
          control={control}
          name="courseAddress"
          label={t('roundForm.address')}
          isOptional
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <TeeTimeFields schedule={schedule} />
        <DeadlineField schedule={schedule} />
        {isNew && <RepeatField control={control} teeTime={schedule.teeTime} />}
        <FormatFields control={control} />
        <TextField
          control={control}
          name="notes"
          label={t('roundDetail.notes')}
          placeholder={t('roundForm.notesPlaceholder')}
          isOptional
          multiline
        />
      </FormBody>
      <LeaveGuard hasChanges={form.formState.isDirty} isSaved={isSaved} />
    </>
  );
}

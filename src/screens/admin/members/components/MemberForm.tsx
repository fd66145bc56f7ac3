import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '../../../../components/Button';
import {IndustryField} from '../../../../components/fields/IndustryField';
import {PhoneField} from '../../../../components/fields/PhoneField';
import {TextField} from '../../../../components/fields/TextField';
import {FormBody} from '../../../../components/layout/FormBody';
import {LeaveGuard} from '../../../../components/LeaveGuard';
import {Notice} from '../../../../components/Notice';
import {formatPhone, parsePhone} from '../../../../utils/helpers/phoneNumbers';
import {useFormSubmit} from '../../../../utils/hooks/useFormSubmit';
import {t} from '../../../../utils/i18n';
import {
  memberSchema,
  type MemberFormValues,
} from '../../../../utils/validation/memberSchema';

interface MemberFormProps {
  /** `phone` is in E.164 form, or blank. */
  initialValues: MemberFormValues;
  submitLabel: string;
  onSave: (values: MemberFormValues) => Promise<unknown>;
  /** Displayed under the phone or the gateway domain, once that field has changed. */
  signOutWarning?: string;
  header?: ReactNode;
  children?: ReactNode;
}

export function MemberForm({
  initialValues,
  submitLabel,
  onSave,
  signOutWarning,
  header,
  children,
}: MemberFormProps) {
  const form = useForm({
    resolver: zodResolver(memberSchema),
    defaultValues: {...initialValues, phone: formatPhone(initialValues.phone)},
  });
  const {submitForm, isSubmitting, isSaved} = useFormSubmit(form, onSave);
  const {control, setFocus} = form;
  const [phone, gatewayDomain] = form.watch(['phone', 'smsGatewayDomain']);
  const isPhoneChanged = parsePhone(phone) !== initialValues.phone;
  const isGatewayChanged =
    gatewayDomain.trim() !== initialValues.smsGatewayDomain;
  const warning = signOutWarning ? (
    <Notice tone="warning" icon="warning" message={signOutWarning} />
  ) : null;

  return (
    <>
      <FormBody
        footer={
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }>
        {header}
        <PhoneField
          control={control}
          name="phone"
          hint={t('memberForm.phoneHint')}
          onSubmitEditing={() => setFocus('name')}
        />
        {isPhoneChanged && warning}
        <TextField
          control={control}
          name="name"
          label={t('profile.name')}
          hint={initialValues.name ? undefined : t('memberForm.nameHint')}
          isOptional
          autoComplete="off"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <IndustryField control={control} name="industry" />
        <TextField
          control={control}
          name="smsGatewayDomain"
          label={t('memberForm.gateway')}
          placeholder={t('memberForm.gatewayPlaceholder')}
          hint={t('memberForm.gatewayHint')}
          isOptional
          inputMode="url"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {isGatewayChanged && !isPhoneChanged && warning}
        {children}
      </FormBody>
      <LeaveGuard hasChanges={form.formState.isDirty} isSaved={isSaved} />
    </>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useFormSubmit} from '../../utils/hooks/useFormSubmit';
import {useProfile, useUpdateProfile} from '../../utils/hooks/useProfile';
import {profileSchema} from '../../utils/validation/profileSchema';

export function useProfileForm(onSaved?: () => void) {
  const {name, company, title, industry, bio} = useProfile();
  const profileUpdate = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {name, company, title, industry, bio},
  });
  const submission = useFormSubmit(form, values =>
    profileUpdate.mutateAsync(values).then(onSaved),
  );
  return {form, ...submission};
}

import { type City, type FieldError, updateMe, type User, type UserPatch } from '@/api/generated';
import { vUserPatch } from '@/api/generated/valibot.gen';
import { formatPhone } from '@/features/contact/phone';
import { type ApiForm, useApiForm } from '@/forms/useApiForm';
import { updateSessionUser } from '@/session/lifecycle';
import { usePreferences } from '@/session/preferences';
import { useCurrentUser } from '@/session/store';

export interface ProfileValues {
  displayName: string;
  homeCity: City;
  /** Two digits, or empty. */
  arrivalMonth: string;
  /** Four digits, or empty. */
  arrivalYear: string;
  isResident: boolean;
  phone: string;
}

function buildDefaultValues(user: User | null, selectedCity: City): ProfileValues {
  const [arrivalYear = '', arrivalMonth = ''] = user?.arrivalMonth?.split('-') ?? [];
  return {
    displayName: user?.displayName ?? '',
    homeCity: user?.isProfileComplete ? user.homeCity : selectedCity,
    arrivalMonth,
    arrivalYear,
    isResident: user?.isResident ?? false,
    phone: formatPhone(user?.phone ?? ''),
  };
}

function buildInput({ arrivalMonth, arrivalYear, ...values }: ProfileValues): UserPatch {
  return {
    ...values,
    phone: values.phone.trim() || null,
    arrivalMonth: arrivalMonth && arrivalYear ? `${arrivalYear}-${arrivalMonth}` : null,
  };
}

function findErrors({ arrivalMonth, arrivalYear }: ProfileValues): FieldError[] {
  if (Boolean(arrivalMonth) === Boolean(arrivalYear)) return [];
  return [{ field: arrivalMonth ? 'arrivalYear' : 'arrivalMonth', code: 'required' }];
}

/** The form of profile setup and of profile editing. A new home city also becomes the selected city. */
export function useProfileForm(onSaved: () => void): ApiForm<ProfileValues> {
  const user = useCurrentUser();
  const selectedCity = usePreferences((state) => state.city);
  const defaultValues = buildDefaultValues(user, selectedCity);
  return useApiForm({
    draftName: 'profile',
    defaultValues,
    schema: vUserPatch,
    buildInput,
    findErrors,
    sendRequest: (body) => updateMe({ body }),
    async onSuccess({ data }) {
      await updateSessionUser(data);
      if (data.homeCity !== defaultValues.homeCity) {
        usePreferences.setState({ city: data.homeCity });
      }
      onSaved();
    },
  });
}

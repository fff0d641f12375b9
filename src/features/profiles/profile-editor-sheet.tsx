import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { Profile } from '@/database/schema/profiles';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ControlledTextField } from '@/ui/components/fields/controlled-text-field';
import { createFormResolver } from '@/ui/components/fields/create-form-resolver';
import { Footnote } from '@/ui/components/lists/footnote';
import { Sheet } from '@/ui/navigation/sheet';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';

import { createProfile, renameProfile } from './profile-management';
import { createProfileSchema, getProfileName, type ProfileFormValues } from './profile-name';
import { useOwnProfiles, useProfileMutation, useSwitchProfile } from './use-profiles';

const MAX_NAME_LENGTH = 40;

function ProfileForm({ profiles, profileId }: { profiles: Profile[]; profileId?: string }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const switchProfile = useSwitchProfile();
  const creation = useProfileMutation(createProfile);
  const renaming = useProfileMutation(renameProfile);
  const editedProfile = profiles.find(({ id }) => id === profileId);
  const otherProfiles = profiles.filter(({ id }) => id !== profileId);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: editedProfile ? getProfileName(editedProfile, formatMessage) : '' },
    resolver: createFormResolver(createProfileSchema(otherProfiles, formatMessage)),
  });
  const disableGuard = useUnsavedChangesGuard(useFormState({ control }).isDirty);

  function closeForm(): void {
    disableGuard();
    router.back();
  }

  function openProfile(newProfileId: string): void {
    disableGuard();
    switchProfile(newProfileId);
  }

  function saveProfile({ name }: ProfileFormValues): void {
    if (editedProfile) {
      renaming.mutate({ id: editedProfile.id, name }, { onSuccess: closeForm });
    } else {
      creation.mutate(name, { onSuccess: openProfile });
    }
  }

  function submitForm(): void {
    void handleSubmit(saveProfile)();
  }

  const isSaving = creation.isPending || renaming.isPending;

  return (
    <Sheet
      title={formatMessage(editedProfile ? 'profiles.rename' : 'profiles.add')}
      footer={<Button label={formatMessage('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <ControlledTextField
        control={control}
        name="name"
        label={formatMessage('serviceForm.name')}
        autoCapitalize="sentences"
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {!editedProfile && <Footnote>{formatMessage('profiles.add.note')}</Footnote>}
    </Sheet>
  );
}

export function ProfileEditorSheet(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId?: string }>();
  const profiles = useOwnProfiles();

  return profiles && <ProfileForm profiles={profiles} profileId={profileId} />;
}

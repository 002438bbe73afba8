import {MAX_DISPLAY_NAME_LENGTH, profileFieldsSchema} from '@hitherto/domain/profile/profile';
import {type ReactElement, useState} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {TextPromptSheet} from '@/components/ui/TextPromptSheet';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {saveProfile} from '@/features/profile/profileRepository';
import {useProfile} from '@/features/profile/useProfile';

export function DisplayNameRow(): ReactElement {
  const journal = useJournal();
  const profile = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const rename = useAction(async (displayName: string) => {
    await saveProfile(journal, {displayName});
    setIsEditing(false);
    showToast({message: 'Name saved'});
  });

  return (
    <>
      <ListRow
        icon="person"
        title={profile.displayName}
        subtitle={journal.email}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptSheet
          title="Change your name"
          message="Your teams see this name."
          label="Your name"
          initialValue={profile.displayName}
          schema={profileFieldsSchema.shape.displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          submitLabel="Save name"
          isLoading={rename.isRunning}
          onSubmit={rename.run}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

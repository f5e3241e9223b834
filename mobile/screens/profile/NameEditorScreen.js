import { updateUserSchema } from '@curbloop/domain/accounts.js';
import { useEffect } from 'react';
import { Button } from '../../components/controls/Button.js';
import { FormTextField } from '../../components/controls/TextField.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useCurrentUser, useUpdateUser } from '../../hooks/account/useCurrentUser.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function NameEditorScreen({ navigation }) {
  const isOnline = useIsOnline();
  const { displayName } = useCurrentUser();
  const { mutate: updateUser, isPending, isSuccess, error } = useUpdateUser();
  const { control, formState, handleSubmit } = useSchemaForm(updateUserSchema, { displayName });
  const saveName = handleSubmit((values) => updateUser(values));

  useDiscardGuard(formState.isDirty && !isSuccess);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [navigation, isSuccess]);

  const footer = (
    <>
      {isOnline ? <ErrorNotice error={error} /> : <OfflineNotice action="save" />}
      <Button label="Save name" disabled={!isOnline} isLoading={isPending} onPress={saveName} />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Everyone can see this on the leaderboard. It doesn't have to be your real name."
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => isOnline && saveName()}
      />
    </ScrollScreen>
  );
}

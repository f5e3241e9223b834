import {
  FLAG_THRESHOLDS,
  flagFormSchema,
  formatFlagReason,
} from '@curbloop/domain/moderation/flags.js';
import { useController, useWatch } from 'react-hook-form';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { RadioList } from '../../components/controls/RadioList.js';
import { FormTextField } from '../../components/controls/TextField.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { usePostFlag } from '../../hooks/moderation/usePostFlag.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { FLAG_TARGETS } from '../../utils/moderation/flagTargets.js';
import { BlockAuthorCard } from './BlockAuthorCard.js';

function describeNextStep(targetType) {
  const { queue } = FLAG_THRESHOLDS[targetType];
  return queue === 1
    ? 'Our team will take a look.'
    : `Once ${queue} people flag it, it's hidden and our team takes a look.`;
}

export function FlagScreen({ navigation, route }) {
  const { targetType, targetId } = route.params;
  const { question, reasons } = FLAG_TARGETS[targetType];
  const { switchOffersEnabled } = useConfig();
  const isOnline = useIsOnline();
  const postFlag = usePostFlag();
  const { control, handleSubmit } = useSchemaForm(flagFormSchema, { summary: '', details: '' });
  const { field: summaryField } = useController({ control, name: 'summary' });
  const details = useWatch({ control, name: 'details' });
  useDiscardGuard(details.trim() !== '' && !postFlag.isSuccess);

  function submitFlag(form) {
    postFlag.mutate({ targetType, targetId, reason: formatFlagReason(form) });
  }

  const footer = postFlag.isSuccess ? (
    <Button label="Done" onPress={navigation.goBack} />
  ) : (
    <>
      {isOnline ? <ErrorNotice error={postFlag.error} /> : <OfflineNotice action="send a flag" />}
      <Button
        label="Send flag"
        icon="flag-outline"
        disabled={!summaryField.value || !isOnline}
        isLoading={postFlag.isPending}
        onPress={handleSubmit(submitFlag)}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {postFlag.isSuccess ? (
        <StateMessage
          icon="checkmark-outline"
          title="Thanks for telling us"
          message={describeNextStep(targetType)}
        />
      ) : (
        <>
          <AppText role="heading" variant="title">
            {question}
          </AppText>
          <RadioList
            label={question}
            options={[...reasons, 'Something else'].map((label) => ({ value: label, label }))}
            value={summaryField.value}
            onChange={summaryField.onChange}
          />
          <FormTextField
            multiline
            control={control}
            name="details"
            label="Details (optional)"
            hint="Only our team sees your flag and who sent it."
          />
        </>
      )}
      {switchOffersEnabled && <BlockAuthorCard target={{ targetType, targetId }} />}
    </ScrollScreen>
  );
}

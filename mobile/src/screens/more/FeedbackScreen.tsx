import { joiResolver } from '@hookform/resolvers/joi';
import { FEEDBACK_TOPICS, MAX_MESSAGE_LENGTH } from '@vieiro/common/feedback';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { FormField } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FeedbackHistory } from '../../components/feedback/FeedbackHistory';
import { SubmissionResult } from '../../components/feedback/SubmissionResult';
import { useFormat } from '../../hooks/format/useFormat';
import { useEnqueueMessage, useOutboxItems } from '../../hooks/live/useOutbox';
import { useServices } from '../../hooks/useServices';
import { createFeedbackSchema, type FeedbackValues } from '../../lib/feedback/formSchemas';
import type { ScreenProps } from '../../navigation/screenParams';
import { countCodePoints } from '@vieiro/common/text/codePoints';

export function FeedbackScreen({ route: { params } }: ScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation('feedback');
  const { t: tCommon } = useTranslation();
  const { formatNumber } = useFormat();
  const { appVersion } = useServices().device;
  const [resourceId, setResourceId] = useState(params?.resourceId);
  const { control, handleSubmit, setValue } = useForm<FeedbackValues>({
    resolver: joiResolver(createFeedbackSchema(t)),
    defaultValues: { topic: resourceId ? 'content' : 'idea', text: '', email: '' },
  });
  const [topic, text] = useWatch({ control, name: ['topic', 'text'] });
  const enqueue = useEnqueueMessage();
  const submitted = useOutboxItems().data?.find(({ id }) => id === enqueue.data);

  const submit = handleSubmit(({ email, ...values }) => {
    const body = { ...values, email: email || undefined, resourceId, appVersion };
    enqueue.mutate({ kind: 'feedback', body });
  });

  if (submitted && submitted.state !== 'rejected') {
    return (
      <Screen kind="modal" title={t('form.title')}>
        <SubmissionResult title={t('result.thanks')} state={submitted.state} />
      </Screen>
    );
  }
  return (
    <Screen
      kind="modal"
      title={t('form.title')}
      footer={
        <>
          {submitted && <Notice tone="danger" text={t('errors.rejected')} />}
          {enqueue.isError && <Notice tone="danger" text={tCommon('failure.device')} />}
          <Button Icon={Send} label={t('send')} isBusy={enqueue.isPending} onPress={submit} />
        </>
      }
    >
      {resourceId && (
        <Notice
          Icon={MapPin}
          title={t('form.about')}
          text={params?.resourceName ?? resourceId}
          action={{ label: t('form.detach'), onPress: () => setResourceId(undefined) }}
        />
      )}
      <SegmentedControl
        label={t('form.topic')}
        options={FEEDBACK_TOPICS.map((value) => ({ value, label: t(`topics.${value}`) }))}
        value={topic}
        onChange={(value) => setValue('topic', value)}
      />
      <FormField
        multiline
        control={control}
        name="text"
        label={t('form.text')}
        placeholder={t(`form.placeholders.${topic}`)}
        hint={`${formatNumber(countCodePoints(text.trim()))} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
      />
      <FormField
        control={control}
        name="email"
        label={t('form.email')}
        hint={t('form.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FeedbackHistory />
      <DiscardGuard hasChanges={text.trim() !== ''} />
    </Screen>
  );
}

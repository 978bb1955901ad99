import { joiResolver } from '@hookform/resolvers/joi';
import { SURVEY_QUESTIONS } from '@vieiro/common/feedback';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { FormField } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { RatingField } from '../../components/feedback/RatingField';
import { SubmissionResult } from '../../components/feedback/SubmissionResult';
import { useEnqueueMessage, useOutboxItems, useSurveyResponse } from '../../hooks/live/useOutbox';
import { useServices } from '../../hooks/useServices';
import { createSurveySchema, type SurveyValues } from '../../lib/feedback/formSchemas';

export function SurveyScreen(): ReactNode {
  const { t } = useTranslation('feedback');
  const { t: tCommon } = useTranslation();
  const { appVersion } = useServices().device;
  const outboxQuery = useOutboxItems();
  const response = useSurveyResponse();
  const enqueue = useEnqueueMessage();
  const { control, handleSubmit, formState } = useForm<SurveyValues>({
    resolver: joiResolver(createSurveySchema(t)),
    defaultValues: { comment: '' },
  });
  const hasMissingRating = SURVEY_QUESTIONS.some((question) => formState.errors[question]);
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;

  const submit = handleSubmit((values) => {
    const answers = SURVEY_QUESTIONS.map((question) => values[question]);
    const body = { appVersion, answers, comment: values.comment || undefined };
    enqueue.mutate({ kind: 'survey', body });
  });

  if (!outboxQuery.data) return <FallbackScreen kind="modal" query={outboxQuery} />;
  if (response) {
    return (
      <Screen kind="modal" title={t('survey.title')}>
        <SubmissionResult
          title={t(enqueue.isIdle ? 'survey.answered' : 'result.thanks')}
          state={response.state}
        />
      </Screen>
    );
  }
  return (
    <Screen
      kind="modal"
      title={t('survey.title')}
      footer={
        <>
          {hasMissingRating && <Notice tone="danger" text={t('errors.incomplete')} />}
          {enqueue.isSuccess && <Notice tone="danger" text={tCommon('failure.refused')} />}
          {enqueue.isError && <Notice tone="danger" text={tCommon('failure.device')} />}
          <Button Icon={Send} label={t('send')} isBusy={enqueue.isPending} onPress={submit} />
        </>
      }
    >
      <AppText color="textMuted">{t('survey.intro')}</AppText>
      {SURVEY_QUESTIONS.map((question) => (
        <RatingField key={question} control={control} question={question} />
      ))}
      <FormField multiline control={control} name="comment" label={t('survey.comment')} />
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}

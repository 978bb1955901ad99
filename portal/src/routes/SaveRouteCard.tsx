import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { MAX_ROUTE_NAME_LENGTH } from '@vieiro/common/plan/personalRoute';
import Joi from 'joi';
import { Check, Copy, Trash2 } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { v4 as generateUuid } from 'uuid';
import { api } from '../api/client';
import { hasErrorCode, hasErrorStatus } from '../api/errors';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { TextField } from '../components/Field';
import { ErrorNotice, Notice } from '../components/Notice';
import { SAVED_STATE, UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { savedRoutesQuery, type SavedRoute } from './queries';
import styles from './routes.module.css';
import type { RouteCourse } from './useRouteDraft';

const NAME_SCHEMA = Joi.object({ name: Joi.string().trim().max(MAX_ROUTE_NAME_LENGTH).required() });

interface SaveRouteCardProps {
  savedRoute: SavedRoute | null;
  /** Null while there is nothing to save. */
  course: RouteCourse | null;
  isCourseChanged: boolean;
  /** Fills the name of a new route until the user types one. */
  suggestedName: string;
}

export function SaveRouteCard({
  savedRoute,
  course,
  isCourseChanged,
  suggestedName,
}: SaveRouteCardProps): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const [isDeleting, setIsDeleting] = useState(false);
  // The ids outlive a failed request, so that repeating it cannot create a second route.
  const [{ newId, deviceId }] = useState(() => ({
    newId: generateUuid(),
    deviceId: generateUuid(),
  }));
  const requestCount = useRef(0);
  const { register, handleSubmit, reset, formState } = useForm<{ name: string }>({
    resolver: joiResolver(NAME_SCHEMA),
    defaultValues: { name: savedRoute?.name ?? '' },
  });
  const { isDirty, errors } = formState;

  useEffect(() => {
    if (savedRoute || isDirty) return;
    reset({ name: [...suggestedName].slice(0, MAX_ROUTE_NAME_LENGTH).join('') });
  }, [isDirty, savedRoute, reset, suggestedName]);

  async function returnToList(savedName?: string): Promise<void> {
    await queryClient.resetQueries(savedRoutesQuery);
    await navigate('/routes', { state: { ...SAVED_STATE, savedName } });
  }

  const save = useMutation({
    mutationFn: ({ name, target }: { name: string; target: SavedRoute | null }) =>
      api.PUT('/personal-routes/{id}', {
        params: { path: { id: target?.id ?? newId } },
        body: {
          stageIds: [],
          ...course,
          name,
          baseRevision: target?.revision ?? 0,
          deviceId,
          deviceRevision: ++requestCount.current,
        },
      }),
    onSuccess: (_response, { name }) => returnToList(name),
  });
  const deletion = useMutation({
    mutationFn: ({ id, revision }: SavedRoute) =>
      api.DELETE('/personal-routes/{id}', {
        params: { path: { id }, query: { baseRevision: revision } },
      }),
    onSuccess: () => returnToList(),
  });
  const submitTo = (target: SavedRoute | null) =>
    handleSubmit(({ name }) => save.mutate({ name, target }));
  const isConflict = hasErrorStatus(save.error, 409, 410);

  function renderFailure(): ReactNode {
    if (isConflict) return <Notice tone="danger">{t('save.conflict')}</Notice>;
    if (hasErrorCode(save.error, 'too_many_routes'))
      return <Notice tone="danger">{t('save.tooMany')}</Notice>;
    return <ErrorNotice error={save.error} />;
  }

  return (
    <Card>
      <form
        className={`row ${styles.saveForm}`}
        noValidate
        onSubmit={submitTo(isConflict ? null : savedRoute)}
      >
        <TextField
          label={t('save.name')}
          error={errors.name && t('common:textRule', { length: MAX_ROUTE_NAME_LENGTH })}
          {...register('name')}
        />
        <Button
          type="submit"
          icon={isConflict ? Copy : Check}
          disabled={!course}
          isBusy={save.isPending}
        >
          {t(isConflict ? 'save.copy' : 'save.action')}
        </Button>
        {savedRoute && (
          <Button variant="danger" icon={Trash2} onClick={() => setIsDeleting(true)}>
            {t('common:actions.delete')}
          </Button>
        )}
      </form>
      {renderFailure()}
      <UnsavedChangesGuard isDirty={isDirty || isCourseChanged} />
      {isDeleting && savedRoute && (
        <ConfirmDialog
          title={t('deletion.title')}
          text={t('deletion.text', { name: savedRoute.name })}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          conflictText={t('deletion.conflict')}
          onConfirm={() => deletion.mutate(savedRoute)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import {
  FormSection,
  SwitchField,
  TextField,
  TimeField,
  useDiscardGuard,
} from '../../components/forms';
import { AddressFields } from '../../components/forms/address/AddressFields';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, Card, Notice } from '../../components/ui';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useDeleteRoute, useSaveRoute, type Route } from '../../hooks/queries/routes';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/apiError';
import { setFormErrors } from '../../services/formErrors';

import { DaysField } from './DaysField';
import { RouteFormPreview } from './RouteFormPreview';
import {
  createRouteSchema,
  MAX_NAME_LENGTH,
  NEW_ROUTE,
  toRouteRequest,
  toRouteValues,
} from './routeSchema';

export function RouteForm({ savedRoute }: { savedRoute?: Route }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const isOffline = useIsOffline();
  const saveRoute = useSaveRoute(savedRoute?.id);
  const deleteRoute = useDeleteRoute();
  const form = useForm({
    resolver: zodResolver(createRouteSchema(t)),
    defaultValues: savedRoute ? toRouteValues(savedRoute) : NEW_ROUTE,
  });
  const { control, formState } = form;
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  function leaveWithMessage(message: string) {
    toast.showSuccess(message);
    allowLeave();
    navigation.goBack();
  }

  const submit = form.handleSubmit((values) =>
    saveRoute.mutate(toRouteRequest(values), {
      onSuccess: () => leaveWithMessage(t('routes.form.saved')),
      onError: (error) =>
        setFormErrors(form, error, { 'start.lat': 'start.pin', 'end.lat': 'end.pin' }),
    }),
  );

  async function confirmDeletion({ id, name }: Route) {
    const isConfirmed = await dialog.confirm({
      title: t('routes.deletion.title', { name }),
      message: t('routes.deletion.message'),
      confirmLabel: t('common.delete'),
      icon: Trash,
      destructive: true,
    });
    if (isConfirmed) {
      deleteRoute.mutate(id, {
        onSuccess: () => leaveWithMessage(t('routes.deletion.done')),
        onError: (error) => toast.showError(getErrorMessage(error)),
      });
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(savedRoute ? 'routes.form.editTitle' : 'routes.form.newTitle')}
          subtitle={t('routes.form.subtitle')}
        />
      }
      banner={<OfflineBanner />}
      footer={
        <>
          {formState.errors.root?.message ? (
            <Notice tone="error" message={formState.errors.root.message} />
          ) : null}
          <Button
            label={t('routes.form.save')}
            loading={saveRoute.isPending}
            disabled={isOffline || deleteRoute.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('routes.form.name')}
          placeholder={t('routes.form.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
      <FormSection title={t('routes.form.start')} icon={CircleDot}>
        <AddressFields control={control} name="start" isStreetOptional canUsePosition />
      </FormSection>
      <FormSection title={t('routes.form.end')} icon={Flag}>
        <AddressFields control={control} name="end" isStreetOptional canUsePosition />
      </FormSection>
      <RouteFormPreview control={control} />
      <FormSection title={t('routes.form.schedule')} icon={CalendarClock}>
        <DaysField control={control} />
        <TimeField
          control={control}
          name="departTime"
          label={t('routes.form.departTime')}
          hint={t('routes.form.departTimeHint')}
          initialTime="17:30"
        />
        <SwitchField
          control={control}
          name="alertsEnabled"
          label={t('routes.alerts.label')}
          hint={t('routes.alerts.hint')}
        />
      </FormSection>
      {savedRoute && (
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('routes.deletion.action')}
          loading={deleteRoute.isPending}
          disabled={isOffline}
          onPress={() => confirmDeletion(savedRoute)}
        />
      )}
    </Screen>
  );
}

import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { setFieldErrors, showToast, useConfirm } from '../../../components/ui/index.js';
import {
  buildOrganizationChanges,
  createOrganizationValues,
} from '../../../domain/organizationForm.js';
import { useSaveOrganization } from '../../../hooks/organization.js';
import { formatCount } from '../../../utils/format.js';
import { isStaleRecordError } from '../SaveErrorBanner.js';

/** The settings form. It follows `organization`, which other admins may change, until edited. */
export function useSettingsForm(organization) {
  const confirm = useConfirm();
  const saveOrganization = useSaveOrganization();
  const [original, setOriginal] = useState(organization);
  const form = useForm({ defaultValues: createOrganizationValues(organization) });
  const { isDirty } = form.formState;
  const isStale = isStaleRecordError(saveOrganization.error);

  useEffect(() => {
    if (!isDirty && organization.updatedAt !== original.updatedAt) {
      setOriginal(organization);
      form.reset(createOrganizationValues(organization));
    }
  }, [form, isDirty, organization, original]);

  const confirmShorterRetention = (dayCount) =>
    confirm({
      title: `Keep paths for only ${formatCount(dayCount, 'day')}?`,
      message: 'Older positions are deleted within a day, and can’t be restored.',
      confirmLabel: 'Shorten and save',
      isDestructive: true,
    });

  const submitForm = form.handleSubmit(async (values) => {
    const changes = buildOrganizationChanges(values, original);
    const isShorter = changes.pingRetentionDays < organization.pingRetentionDays;
    if (isShorter && !(await confirmShorterRetention(changes.pingRetentionDays))) {
      return;
    }
    try {
      const { updatedAt } = isStale ? organization : original;
      const saved = await saveOrganization.mutateAsync({ ...changes, updatedAt });
      form.reset(createOrganizationValues(saved));
      showToast({ message: 'Settings saved' });
    } catch (error) {
      setFieldErrors(form, error);
    }
  });

  function discardChanges() {
    saveOrganization.reset();
    form.reset();
  }

  return {
    form,
    submitForm,
    discardChanges,
    isSaving: saveOrganization.isPending,
    error: saveOrganization.error,
  };
}

import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import { Button, Card, FormSkeleton, QueryView, TabPage } from '../../../components/ui/index.js';
import { useOrganization } from '../../../hooks/organization.js';
import { SaveErrorBanner } from '../SaveErrorBanner.js';
import { SettingsFields } from './SettingsFields.js';
import { useSettingsForm } from './useSettingsForm.js';

const SUBTITLE = 'They apply to everyone';
const STALE_MESSAGE =
  'Someone else has just changed the settings. Save again to apply your changes on top of theirs.';

function SettingsForm({ organization }) {
  const { form, submitForm, discardChanges, isSaving, error } = useSettingsForm(organization);
  const { isDirty } = form.formState;

  return (
    <TabPage
      title="Settings"
      width="full"
      subtitle={isDirty ? 'You have unsaved changes' : SUBTITLE}
      footerNote={error && <SaveErrorBanner error={error} staleMessage={STALE_MESSAGE} />}
      footer={
        isDirty && (
          <>
            <Button
              label="Discard"
              variant="secondary"
              shouldGrowOnPhone
              onPress={discardChanges}
            />
            <Button
              label="Save settings"
              shouldGrowOnPhone
              isLoading={isSaving}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <OfflineBanner requiresConnection />
      <SettingsFields control={form.control} onSubmit={submitForm} />
    </TabPage>
  );
}

export function SettingsScreen() {
  const query = useOrganization();
  return query.data ? (
    <SettingsForm organization={query.data} />
  ) : (
    <TabPage title="Settings" subtitle={SUBTITLE} width="full">
      <QueryView query={query} skeleton={<FormSkeleton />} errorContainer={Card} />
    </TabPage>
  );
}

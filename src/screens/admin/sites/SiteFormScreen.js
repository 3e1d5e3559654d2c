import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Button,
  Card,
  DetailPage,
  FormTextField,
  Inline,
  QueryView,
  Section,
  setFieldErrors,
  showToast,
  Stack,
  useIsWide,
  useLeaveGuard,
} from '../../../components/ui/index.js';
import { TEXT_LIMITS, validateLength } from '../../../domain/limits.js';
import { buildSiteFields, createSiteValues } from '../../../domain/siteForm.js';
import { useSaveSite, useSite } from '../../../hooks/sites.js';
import { createId } from '../../../utils/ids.js';
import { isStaleRecordError, SaveErrorBanner } from '../SaveErrorBanner.js';
import { SiteLocationFields } from './SiteLocationFields.js';
import { SplitFormSkeleton } from '../Skeletons.js';

function LimitedField({ limit, requiredMessage, ...fieldProps }) {
  const validate = (text) => validateLength(text, limit, requiredMessage);
  return <FormTextField autoComplete="off" rules={{ validate }} {...fieldProps} />;
}

function SiteForm({ site, onDone }) {
  const isWide = useIsWide();
  const saveSite = useSaveSite();
  const [newSiteId] = useState(createId);
  // The site as this edit found it; `site` follows other admins' changes.
  const [originalSite] = useState(site);
  const form = useForm({ defaultValues: createSiteValues(site) });
  const { control, formState } = form;
  const allowLeave = useLeaveGuard(formState.isDirty);
  const isStale = isStaleRecordError(saveSite.error);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const savedSite = await saveSite.mutateAsync({
        id: site?.id ?? newSiteId,
        updatedAt: (isStale ? site : originalSite)?.updatedAt,
        ...buildSiteFields(values, originalSite),
      });
      showToast({ message: `${savedSite.name} ${site ? 'saved' : 'added'}` });
      allowLeave();
      onDone();
    } catch (error) {
      setFieldErrors(form, error);
    }
  });
  const lineProps = { control, onSubmitEditing: submitForm };

  const nameFields = (
    <Card style={styles.fields}>
      <LimitedField
        {...lineProps}
        name="name"
        label="Name"
        limit={TEXT_LIMITS.siteName}
        requiredMessage="Enter the site’s name"
        autoCapitalize="words"
      />
      <LimitedField {...lineProps} name="address" label="Address" limit={TEXT_LIMITS.siteAddress} />
    </Card>
  );
  const optionalFields = (
    <Section title="More details" detail="Optional">
      <Card style={styles.fields}>
        <LimitedField
          {...lineProps}
          name="contactName"
          label="Contact"
          limit={TEXT_LIMITS.siteContactName}
          autoCapitalize="words"
        />
        <LimitedField
          {...lineProps}
          name="contactPhone"
          label="Phone"
          limit={TEXT_LIMITS.siteContactPhone}
          inputMode="tel"
        />
        <LimitedField
          multiline
          control={control}
          name="accessNotes"
          label="Access notes"
          hint="Shown on every visit: the entrance, parking, who to ask for."
          limit={TEXT_LIMITS.siteAccessNotes}
        />
        <LimitedField
          {...lineProps}
          name="externalId"
          label="Your ID"
          hint="The site’s ID in your own lists. Imports use it to find this site."
          limit={TEXT_LIMITS.siteExternalId}
          autoCapitalize="none"
        />
      </Card>
    </Section>
  );
  const locationFields = <SiteLocationFields form={form} />;

  return (
    <DetailPage
      title={site ? 'Edit site' : 'New site'}
      subtitle={site?.name}
      width="wide"
      footerNote={
        saveSite.error && (
          <SaveErrorBanner
            error={saveSite.error}
            staleMessage="Someone else has just changed this site. Save again to apply your changes on top of theirs."
          />
        )
      }
      footer={
        <>
          {isWide && <Button label="Cancel" variant="secondary" onPress={onDone} />}
          <Button
            label="Save site"
            shouldGrowOnPhone
            isLoading={saveSite.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <OfflineBanner requiresConnection />
      {isWide ? (
        <Inline gap="lg" style={styles.columns}>
          <Stack style={styles.detailsColumn}>
            {nameFields}
            {optionalFields}
          </Stack>
          {locationFields}
        </Inline>
      ) : (
        <>
          {nameFields}
          {locationFields}
          {optionalFields}
        </>
      )}
    </DetailPage>
  );
}

export function SiteFormScreen({ navigation, route }) {
  const siteId = route.params?.siteId;
  const query = useSite(siteId);
  if (siteId && !query.data) {
    return (
      <DetailPage title="Edit site" width="wide">
        <QueryView query={query} skeleton={<SplitFormSkeleton formFlex={2} asideFlex={3} />} />
      </DetailPage>
    );
  }
  return <SiteForm key={siteId} site={query.data} onDone={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  fields: { gap: 16 },
  columns: { alignItems: 'stretch' },
  detailsColumn: { flex: 2 },
});

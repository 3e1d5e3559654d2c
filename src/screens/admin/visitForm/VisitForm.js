import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FIELD_NAMES_BY_PATH } from './formValues.js';
import { useSaveVisit } from './useSaveVisit.js';
import { VisitFields } from './VisitFields.js';
import { PlanWarnings } from '../../../components/planning/PlanWarnings.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Banner,
  Button,
  DetailPage,
  setFieldErrors,
  showToast,
  useIsWide,
  useLeaveGuard,
} from '../../../components/ui/index.js';
import { listConsecutiveVisits } from '../../../domain/planning.js';
import { formatCount } from '../../../utils/format.js';

const CONFLICT_STATUS = 409;
const STATUS_NOTES = {
  verified:
    'The location is already verified. Changing the site, person, time or checklist cancels this visit and plans a new one.',
  in_progress: 'This visit has started, so only its notes can change.',
};

function getSubmitLabel(visit, siteCount) {
  if (visit) {
    return 'Save';
  }
  return siteCount > 1 ? `Plan ${formatCount(siteCount, 'visit')}` : 'Plan visit';
}

export function VisitForm({ title, templates, followUpOfId, onReload, ...props }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const scrollRef = useRef(null);
  // Fixed at mount: a refetch must not renew `updatedAt` and so hide another admin's change.
  const [{ visit, initialValues }] = useState(props);
  const [saveError, setSaveError] = useState(null);
  const form = useForm({ defaultValues: initialValues });
  const { isDirty, isSubmitting } = form.formState;
  const values = useWatch({ control: form.control });
  const allowLeave = useLeaveGuard(isDirty);
  const saveVisit = useSaveVisit({ visit, initialValues, followUpOfId });
  const plannedVisits = listConsecutiveVisits(
    values.start,
    values.durationMinutes,
    Math.max(values.sites.length, 1),
  ).map((times) => ({ ...times, id: visit?.id, assigneeId: values.assignee?.id }));

  async function submitValues(submittedValues) {
    setSaveError(null);
    try {
      showToast({ message: await saveVisit(submittedValues) });
      allowLeave();
      navigation.goBack();
    } catch (error) {
      setSaveError(error);
      setFieldErrors(form, error, FIELD_NAMES_BY_PATH);
    }
  }

  function revealErrors(errors) {
    if (errors.sites || errors.assignee) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <DetailPage
      title={title}
      scrollRef={scrollRef}
      footerNote={
        saveError ? (
          <Banner
            tone="danger"
            message={saveError.message}
            actionLabel={visit && saveError.status === CONFLICT_STATUS ? 'Reload' : undefined}
            onAction={onReload}
          />
        ) : (
          !isSubmitting && values.assignee && <PlanWarnings visits={plannedVisits} />
        )
      }
      footer={
        <>
          {isWide && (
            <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
          )}
          <Button
            label={getSubmitLabel(visit, values.sites.length)}
            shouldGrowOnPhone
            isLoading={isSubmitting}
            onPress={form.handleSubmit(submitValues, revealErrors)}
          />
        </>
      }
    >
      <OfflineBanner requiresConnection />
      {STATUS_NOTES[visit?.status] && <Banner message={STATUS_NOTES[visit.status]} />}
      <VisitFields
        {...{ form, values, visit, plannedVisits, templates }}
        isFollowUp={Boolean(followUpOfId)}
      />
    </DetailPage>
  );
}

import { useState } from 'react';

import { getEditedVisitValues, getNewVisitValues } from './formValues.js';
import { VisitForm } from './VisitForm.js';
import { DetailPage, EmptyState, FormSkeleton, QueryView } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { isOpenVisit } from '../../../domain/visitStatus.js';
import { useSite } from '../../../hooks/sites.js';
import { useTemplates } from '../../../hooks/templates.js';
import { useUser } from '../../../hooks/users.js';
import { useVisitForEditing } from '../../../hooks/visits/adminVisits.js';

function getTitle({ visitId, followUpOfId }) {
  if (visitId) {
    return 'Edit visit';
  }
  return followUpOfId ? 'Plan a follow-up' : 'New visit';
}

/** Loads the records that the route parameters name, then shows the form. */
export function VisitFormScreen({ navigation, route: { params = {} } }) {
  const { visitId, siteId, assigneeId, start, followUpOfId } = params;
  const [reloadCount, setReloadCount] = useState(0);
  const templatesQuery = useTemplates();
  const visitQuery = useVisitForEditing(visitId ?? followUpOfId);
  const siteQuery = useSite(siteId);
  const assigneeQuery = useUser(assigneeId);
  const title = getTitle(params);

  const pendingQuery = [templatesQuery, visitQuery, siteQuery, assigneeQuery].find(
    (query) => query.isEnabled && query.data === undefined,
  );
  if (pendingQuery) {
    return (
      <DetailPage title={title}>
        <QueryView query={pendingQuery} skeleton={<FormSkeleton fieldCount={6} />} />
      </DetailPage>
    );
  }

  const templates = templatesQuery.data.items;
  const visit = visitId ? visitQuery.data : undefined;
  if (!visit && templates.length === 0) {
    return (
      <DetailPage title={title}>
        <EmptyState
          icon="clipboard"
          title="Create a checklist first"
          message="Every visit ends with a checklist."
          actionLabel="Create a checklist"
          onAction={() => navigation.navigate(ROUTES.ChecklistEditor)}
        />
      </DetailPage>
    );
  }

  async function reloadVisit() {
    await visitQuery.refetch();
    setReloadCount(reloadCount + 1);
  }

  const sources = { site: siteQuery.data, assignee: assigneeQuery.data, original: visitQuery.data };
  return (
    <EditableVisitGate key={JSON.stringify([params, reloadCount])} title={title} visit={visit}>
      <VisitForm
        {...{ title, visit, templates, followUpOfId }}
        initialValues={
          visit ? getEditedVisitValues(visit) : getNewVisitValues({ ...sources, start, templates })
        }
        onReload={reloadVisit}
      />
    </EditableVisitGate>
  );
}

/** Checks the visit only at mount, because saving may itself cancel and replace it. */
function EditableVisitGate({ title, visit, children }) {
  const [isEditable] = useState(!visit || isOpenVisit(visit));
  if (isEditable) {
    return children;
  }
  return (
    <DetailPage title={title}>
      <EmptyState
        icon="lock"
        tone="neutral"
        title="This visit can’t change"
        message="It has been completed, cancelled or marked as not completed."
      />
    </DetailPage>
  );
}

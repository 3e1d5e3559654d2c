import { addDays, roundToNearestMinutes } from 'date-fns';
import { useForm } from 'react-hook-form';

import { DayVisits } from './DayVisits.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  createSubmitHandler,
  DateField,
  DetailPage,
  EmptyState,
  FormField,
  FormPage,
  FormSkeleton,
  QueryView,
  SearchPicker,
  showToast,
  Text,
  TimeField,
  useLeaveGuard,
} from '../../../components/ui/index.js';
import { getScheduleRange, UPCOMING_DAY_COUNT } from '../../../domain/schedule.js';
import { useSiteDirectory } from '../../../hooks/siteDirectory.js';
import { useDefaultTemplate } from '../../../hooks/visits/offlineData.js';
import { useVisitSteps } from '../../../hooks/visits/visitSteps.js';
import { combineDateAndTime } from '../../../utils/dates.js';
import { formatDateTime } from '../../../utils/format.js';
import { matchesSearch } from '../../../utils/search.js';

const TITLE = 'Plan a visit';

function useSiteOptions(search) {
  const { sites, query } = useSiteDirectory();
  const items = sites
    .filter((site) => !search || matchesSearch(search, site.name, site.address))
    .map((site) => ({ id: site.id, name: site.name, description: site.address, site }));
  return { items, query };
}

function createDefaultValues() {
  const start = roundToNearestMinutes(new Date(), { nearestTo: 15, roundingMethod: 'ceil' });
  return { siteOption: null, date: start, time: start };
}

function PlanVisitForm({ template, navigation }) {
  const { planVisit } = useVisitSteps();
  const form = useForm({ defaultValues: createDefaultValues() });
  const { control, formState } = form;
  const allowLeave = useLeaveGuard(formState.isDirty);
  const range = getScheduleRange(new Date());
  const validateDate = (date) =>
    (date >= range.from && date < range.to) ||
    `Choose today or one of the next ${UPCOMING_DAY_COUNT} days`;

  const saveVisit = createSubmitHandler(form, async ({ siteOption: { site }, date, time }) => {
    const scheduledStart = combineDateAndTime(date, time);
    await planVisit({ site, scheduledStart, template });
    showToast({ message: `Visit planned: ${formatDateTime(scheduledStart)}` });
    allowLeave();
    navigation.goBack();
  });

  return (
    <FormPage
      title={TITLE}
      heading="New visit"
      formState={formState}
      submitLabel="Add visit"
      onSubmit={saveVisit}
      notices={<OfflineBanner />}
      aside={<DayVisits control={control} />}
    >
      <FormField
        component={SearchPicker}
        control={control}
        name="siteOption"
        label="Site"
        placeholder="Choose a site"
        emptyMessage="Your supervisor hasn’t added any sites yet."
        useItems={useSiteOptions}
        rules={{ required: 'Choose a site' }}
      />
      <FormField
        component={DateField}
        control={control}
        name="date"
        label="Date"
        minimumDate={range.from}
        maximumDate={addDays(range.to, -1)}
        rules={{ validate: validateDate }}
      />
      <FormField component={TimeField} control={control} name="time" label="Time" />
      <Text variant="secondary">{`The visit uses the checklist “${template.name}”.`}</Text>
    </FormPage>
  );
}

export function PlanVisitScreen({ navigation }) {
  const { template, query } = useDefaultTemplate();

  if (template) {
    return <PlanVisitForm template={template} navigation={navigation} />;
  }
  return (
    <DetailPage title={TITLE}>
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={3} />}>
        {() => (
          <EmptyState
            icon="clipboard"
            tone="neutral"
            title="You can’t plan visits yet"
            message="Ask your supervisor to choose a default checklist."
          />
        )}
      </QueryView>
    </DetailPage>
  );
}

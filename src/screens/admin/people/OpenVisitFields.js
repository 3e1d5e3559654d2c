import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAssigneeItems } from '../../../components/planning/pickerSources.js';
import {
  FormField,
  GroupedList,
  ListRow,
  LoadMoreButton,
  QueryView,
  SearchPicker,
  SectionHeader,
  SegmentedControl,
  SkeletonList,
  Text,
} from '../../../components/ui/index.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { useOpenVisits } from '../../../hooks/userManagement.js';
import { formatCount, formatDateTime, joinDetails } from '../../../utils/format.js';

function OpenVisitList({ account }) {
  const query = useOpenVisits(account.id);
  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
      {({ items: visits }) => (
        <GroupedList>
          {visits.map((visit) => (
            <ListRow
              key={visit.id}
              title={visit.siteName}
              subtitle={formatDateTime(visit.scheduledStart)}
              trailing={<VisitStatusChip visit={visit} />}
            />
          ))}
          {query.hasNextPage && <LoadMoreButton label="Show more" query={query} />}
        </GroupedList>
      )}
    </QueryView>
  );
}

/**
 * Lists a person's open visits, and edits the form's `shouldReassign` and `assignee`.
 * `alternative` (`{label, explanation}`) describes what happens without a reassignment.
 */
export function OpenVisitFields({ account, control, alternative }) {
  const { openVisitCount, seriesCount } = account;
  const shouldReassign = useWatch({ control, name: 'shouldReassign' });

  function useColleagueItems(search) {
    const { query, items } = useAssigneeItems(search);
    return { query, items: items.filter(({ id }) => id !== account.id) };
  }

  return (
    <>
      <SectionHeader
        title={joinDetails(
          formatCount(openVisitCount, 'open visit'),
          seriesCount > 0 && formatCount(seriesCount, 'recurring visit'),
        )}
        style={styles.header}
      />
      <FormField
        component={SegmentedControl}
        control={control}
        name="shouldReassign"
        label="What happens to the visits"
        options={[
          { value: true, label: 'Reassign them' },
          { value: false, label: alternative.label },
        ]}
      />
      {shouldReassign ? (
        <FormField
          component={SearchPicker}
          control={control}
          name="assignee"
          label="Reassign to"
          placeholder="Choose a person"
          rules={{
            validate: (assignee, values) =>
              Boolean(assignee) || !values.shouldReassign || 'Choose who takes over the visits',
          }}
          useItems={useColleagueItems}
        />
      ) : (
        <Text variant="secondary">{alternative.explanation}</Text>
      )}
      {openVisitCount > 0 && <OpenVisitList account={account} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: 0, paddingBottom: 0 } });

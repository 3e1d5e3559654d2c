import { useSiteItems } from '../../../components/planning/pickerSources.js';
import {
  GroupedList,
  IconButton,
  ListRow,
  SearchPicker,
  Stack,
} from '../../../components/ui/index.js';
import { TimeLabel } from '../../../components/visits/TimeLabel.js';

/** Chooses the sites in `value`. Several are listed in visiting order, at the times of `visits`. */
export function SitesField({ value, onChange, visits, isMultiple, ...pickerProps }) {
  function moveSiteUp(index) {
    const sites = [...value];
    sites.splice(index - 1, 2, value[index], value[index - 1]);
    onChange(sites);
  }

  const renderSite = (site, index) => (
    <ListRow
      key={site.id}
      title={site.name}
      leading={visits[index] && <TimeLabel time={visits[index].scheduledStart} />}
      action={
        <>
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              label={`Visit ${site.name} earlier`}
              color="caption"
              onPress={() => moveSiteUp(index)}
            />
          )}
          <IconButton
            icon="x"
            label={`Remove ${site.name}`}
            color="caption"
            onPress={() => onChange(value.filter(({ id }) => id !== site.id))}
          />
        </>
      }
    />
  );

  return (
    <Stack gap="sm">
      <SearchPicker
        label={isMultiple ? 'Sites' : 'Site'}
        placeholder="Search sites"
        hint={isMultiple && value.length < 2 && 'Choose several to plan them one after another.'}
        emptyMessage="Add or import sites first."
        useItems={useSiteItems}
        isMultiple={isMultiple}
        value={isMultiple ? value : value[0]}
        onChange={isMultiple ? onChange : (site) => onChange([site])}
        {...pickerProps}
      />
      {value.length > 1 && <GroupedList>{value.map(renderSite)}</GroupedList>}
    </Stack>
  );
}

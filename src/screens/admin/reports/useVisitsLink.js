import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../../config/routes.js';

const FILTER_PARAMS = { people: 'assigneeId', sites: 'siteId' };

/** Returns a function that lists the visits behind a row of the report `name`. */
export function useVisitsLink(name, range) {
  const navigation = useNavigation();
  return (row) =>
    navigation.navigate(ROUTES.AdminVisits, { ...range, [FILTER_PARAMS[name]]: row.id });
}

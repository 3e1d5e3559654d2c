import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../config/routes.js';
import { ToolbarButton } from '../ui/index.js';

/** A header action that opens the visit form with the route `params`. */
export function NewVisitButton({ params }) {
  const navigation = useNavigation();
  return (
    <ToolbarButton
      label="New visit"
      icon="plus"
      onPress={() => navigation.navigate(ROUTES.VisitForm, params)}
    />
  );
}

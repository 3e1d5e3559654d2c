import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../config/routes.js';
import { Button, IconButton, useIsWide } from '../ui/index.js';

/** A header action that opens the visit form with the route `params`. */
export function NewVisitButton({ params }) {
  const navigation = useNavigation();
  const Control = useIsWide() ? Button : IconButton;
  return (
    <Control
      label="New visit"
      icon="plus"
      variant="primary"
      onPress={() => navigation.navigate(ROUTES.VisitForm, params)}
    />
  );
}

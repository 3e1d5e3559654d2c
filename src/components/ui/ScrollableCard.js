import { ScrollView } from 'react-native';

import { Card } from './Card.js';

/** Holds a list's empty or error state on a page that does not scroll, where it may not fit. */
export function ScrollableCard({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Card>{children}</Card>
    </ScrollView>
  );
}

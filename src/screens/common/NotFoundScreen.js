import { DetailPage, EmptyState } from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';

export function NotFoundScreen({ navigation }) {
  return (
    <DetailPage title="Page not found">
      <EmptyState
        icon="compass"
        title="There is nothing at this address"
        message="The link may be out of date, or meant for another kind of account."
        actionLabel="Go to the start"
        onAction={() => navigation.popTo(ROUTES.Tabs)}
      />
    </DetailPage>
  );
}

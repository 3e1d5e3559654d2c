import { Banner } from '../../components/ui/index.js';

/** Whether the API refused a save because the record changed after it was loaded. */
export function isStaleRecordError(error) {
  return error?.code === 'stale_record';
}

/** Reports a failed save. For a stale record it shows `staleMessage` as a warning. */
export function SaveErrorBanner({ error, staleMessage }) {
  return isStaleRecordError(error) ? (
    <Banner tone="warning" message={staleMessage} />
  ) : (
    <Banner tone="danger" message={error.message} />
  );
}

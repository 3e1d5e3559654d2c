import { Banner } from '../../../components/ui/index.js';
import { useScheduleChanges } from '../../../hooks/visits/scheduleChanges.js';

export function ScheduleChangeNotice() {
  const { summary, dismiss } = useScheduleChanges();

  return summary && <Banner icon="bell" title={summary} actionLabel="Got it" onAction={dismiss} />;
}

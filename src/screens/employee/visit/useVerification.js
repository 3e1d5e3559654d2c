import { showErrorToast } from '../../../components/ui/index.js';
import { useLocationCheck } from '../../../hooks/visits/locationCheck.js';
import { useVisitSteps } from '../../../hooks/visits/visitSteps.js';

/** Checks the location for `visit`. A match is saved at once; a mismatch waits for its remark. */
export function useVerification(visit) {
  const { check, runCheck, clearCheck } = useLocationCheck();
  const { verifyVisit } = useVisitSteps();

  async function verifyLocation() {
    try {
      const result = await runCheck(visit.site);
      if (result?.outcome === 'verified') {
        await verifyVisit(visit, result);
        clearCheck();
      }
    } catch (error) {
      clearCheck();
      showErrorToast(error);
    }
  }

  async function saveRemark(remark) {
    await verifyVisit(visit, check, remark);
    clearCheck();
  }

  return { check, verifyLocation, saveRemark, clearCheck };
}

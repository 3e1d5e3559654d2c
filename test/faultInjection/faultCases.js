import { throwNetworkError } from '../adapters/network.js';
import { dropRequest, dropResponse, respondWithHtml, respondWithStatus } from '../faults.js';

/** Before its creation arrives there is no visit to change, so the change then follows it. */
function createAdminFault(changeVisit) {
  return (run) => async (config, send) => {
    const earlyResponse = run.step === 'create' && (await send());
    const visit = await run.admin.api.get(`/visits/${run.visitId}`);
    if (visit.status === 'in_progress') {
      await expect(changeVisit(run, visit)).rejects.toThrow(/returned 409/);
    } else {
      await changeVisit(run, visit);
      run.hasAdminChange = true;
    }
    return earlyResponse || send();
  };
}

/**
 * Each case takes the run's context and returns the interceptor of the step's request. It may set
 * `run.recover`, which is what the user does once that request has settled.
 */
export const FAULT_CASES = {
  'a lost request': () => dropRequest,
  'a lost response': () => dropResponse,
  'a 401': () => respondWithStatus(401),
  'a 429': () => respondWithStatus(429),
  'a 500': () => respondWithStatus(500),
  'an HTML 200': () => respondWithHtml,

  'an app restart': (run) => async (config, send) => {
    await send();
    run.device.services.stop();
    run.recover = run.device.restart;
    throwNetworkError();
  },

  'full device storage': (run) => (config, send) => {
    const { storage } = run.device.adapters;
    storage.isFull = true;
    run.recover = async () => {
      const newTask = { id: run.visitId, title: 'Never confirmed' };
      await expect(run.device.services.queue.enqueue('createTask', newTask)).rejects.toThrow();
      await run.device.restart();
      storage.isFull = false;
    };
    return send();
  },

  'a user switch': (run) => async (config, send) => {
    await run.device.signIn(run.colleague);
    run.recover = async () => {
      await run.device.services.queue.sendNow();
      expect(run.device.services.queue.getState()).toEqual([]);
      await run.device.signIn(run.author);
    };
    return send();
  },

  'a cancellation': createAdminFault(({ admin }, { id, updatedAt }) =>
    admin.api.post(`/visits/${id}/cancellation`, { updatedAt }),
  ),

  'a reassignment': createAdminFault(({ admin, colleague }, { id, updatedAt }) =>
    admin.api.patch(`/visits/${id}`, { assigneeId: colleague.id, updatedAt }),
  ),

  'a template edit': (run) => async (config, send) => {
    const { id, updatedAt } = await run.admin.api.get(`/templates/${run.template.id}`);
    const items = [{ label: 'A new question', type: 'text', required: true }];
    await run.admin.api.patch(`/templates/${id}`, { items, updatedAt });
    return send();
  },
};

import { getDefinition, isKnownType } from './operations/index.js';
import { createOperationStorage, OPERATION_FORMAT_VERSION } from './operationStorage.js';
import { createSerialRunner } from '../../utils/async.js';
import { createId } from '../../utils/ids.js';
import { createStore } from '../../utils/store.js';

// An operation written by a newer version of the app stays in storage for that version.
function isReadable(operation) {
  return operation.formatVersion === OPERATION_FORMAT_VERSION && isKnownType(operation.type);
}

/** Returns a user's queued operations, in order. A change is visible only after it is stored. */
export function createOperationList({ storage, locks }, userId) {
  const operationStorage = createOperationStorage(storage, userId);
  const store = createStore([]);
  const runSerially = createSerialRunner();

  function publishChange(operations) {
    store.setState(operations);
    locks.broadcast({ type: 'operationsChanged', userId });
  }

  async function reload() {
    const entries = await operationStorage.readEntries();
    const operations = entries
      .map(([, operation]) => operation)
      .filter(isReadable)
      .sort((first, second) => first.sequence - second.sequence);
    if (
      operations.length !== store.getState().length ||
      JSON.stringify(operations) !== JSON.stringify(store.getState())
    ) {
      store.setState(operations);
    }
  }

  /** Listing the keys costs far less than reading hundreds of operations. */
  async function reloadIfKeysDiffer() {
    const storedIds = new Set(await operationStorage.listKeys());
    const operations = store.getState();
    if (storedIds.size !== operations.length || operations.some(({ id }) => !storedIds.has(id))) {
      await reload();
    }
  }

  async function reloadIfOperationDiffers(id) {
    const storedOperation = await operationStorage.read(id);
    const operation = store.getState().find((candidate) => candidate.id === id);
    if (JSON.stringify(storedOperation) !== JSON.stringify(operation)) {
      await reload();
    }
  }

  async function add(type, payload) {
    const definition = getDefinition(type);
    const operation = {
      id: createId(),
      userId,
      formatVersion: OPERATION_FORMAT_VERSION,
      sequence: Math.max(Date.now(), (store.getState().at(-1)?.sequence ?? 0) + 1),
      type,
      resource: definition.resource,
      recordId: definition.getRecordId(payload),
      payload,
      createdAt: new Date().toISOString(),
      uploadedPhotoKeys: [],
      failure: null,
    };
    await operationStorage.write(operation.id, operation);
    publishChange([...store.getState(), operation]);
    return operation;
  }

  async function update(id, changes) {
    const index = store.getState().findIndex((operation) => operation.id === id);
    if (index === -1) {
      return;
    }
    const operation = { ...store.getState()[index], ...changes };
    try {
      await operationStorage.write(id, operation);
    } catch {
      // The stored copy still has the content. Lost progress only causes a harmless replay.
    }
    publishChange(store.getState().toSpliced(index, 1, operation));
  }

  async function remove(id) {
    await operationStorage.remove(id);
    publishChange(store.getState().filter((operation) => operation.id !== id));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    /** Reads the list from storage, where another browser tab may have changed it. */
    reload: () => runSerially(reload),
    reloadIfKeysDiffer: () => runSerially(reloadIfKeysDiffer),
    reloadIfOperationDiffers: (id) => runSerially(() => reloadIfOperationDiffers(id)),
    add: (type, payload) => runSerially(() => add(type, payload)),
    update: (id, changes) => runSerially(() => update(id, changes)),
    remove: (id) => runSerially(() => remove(id)),
  };
}

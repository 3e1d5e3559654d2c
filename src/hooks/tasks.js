import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useRecordsWithOperations } from './operations.js';
import { useApi } from '../context/ApiContext.js';
import { useServices } from '../context/ServicesContext.js';
import { groupTasks } from '../domain/tasks.js';
import { fetchAllPages } from '../services/api/fetchAllPages.js';
import { createId } from '../utils/ids.js';

const createPendingQuery = (api) => ({
  queryKey: ['tasks', 'mine', 'pending'],
  queryFn: ({ signal }) => fetchAllPages(api, '/tasks', { params: { status: 'pending' }, signal }),
});

const createCompletedQuery = (api) => ({
  queryKey: ['tasks', 'mine', 'done'],
  queryFn: ({ pageParam, signal }) =>
    api.get('/tasks', { params: { status: 'done', cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** Both lists hold a task that moved between them, until both are refetched. */
function keepLatestCopies(tasks) {
  const tasksById = new Map();
  for (const task of tasks) {
    const copy = tasksById.get(task.id);
    if (!copy || Date.parse(task.updatedAt) > Date.parse(copy.updatedAt)) {
      tasksById.set(task.id, task);
    }
  }
  return [...tasksById.values()];
}

/** Returns the result of `groupTasks`, with queued changes applied, and the two queries. */
export function useTasks() {
  const api = useApi();
  const pendingQuery = useQuery(createPendingQuery(api));
  const completedQuery = useInfiniteQuery(createCompletedQuery(api));
  const storedTasks = useMemo(
    () =>
      keepLatestCopies([
        ...(pendingQuery.data ?? []),
        ...(completedQuery.data?.pages.flatMap((page) => page.items) ?? []),
      ]),
    [pendingQuery.data, completedQuery.data],
  );
  const tasks = useRecordsWithOperations('tasks', storedTasks);
  const groups = useMemo(() => groupTasks(tasks), [tasks]);
  return { ...groups, pendingQuery, completedQuery };
}

/** Loads the tasks before their tab is first opened, so that it works offline. */
export function usePrefetchTasks() {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.prefetchQuery(createPendingQuery(api));
    queryClient.prefetchInfiniteQuery(createCompletedQuery(api));
  }, [api, queryClient]);
}

/** Each action resolves once the change is stored on the device, or rejects with a StorageError. */
export function useTaskActions() {
  const { queue } = useServices();
  return useMemo(() => {
    const updateTask = (record, changes) => queue.enqueue('updateTask', { record, changes });
    return {
      updateTask,
      /** Also restores a deleted task, as a copy, because a deletion is final on the server. */
      createTask: ({ title, notes = null, dueDate = null, completedAt = null, createdAt }) =>
        queue.enqueue('createTask', {
          id: createId(),
          title,
          notes,
          dueDate,
          completedAt,
          createdAt: createdAt ?? new Date().toISOString(),
        }),
      setTaskDone: (task, isDone) =>
        updateTask(task, { completedAt: isDone ? new Date().toISOString() : null }),
      deleteTask: (record) => queue.enqueue('deleteTask', { record }),
    };
  }, [queue]);
}

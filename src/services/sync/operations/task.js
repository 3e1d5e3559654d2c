import { definePersonalRecordOperations } from './personalRecord.js';

export const {
  create: createTask,
  update: updateTask,
  remove: deleteTask,
} = definePersonalRecordOperations({ resource: 'tasks', path: '/tasks', noun: 'task' });

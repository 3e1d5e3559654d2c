import { definePersonalRecordOperations } from './personalRecord.js';

export const {
  create: createOfficeLog,
  update: updateOfficeLog,
  remove: deleteOfficeLog,
} = definePersonalRecordOperations({
  resource: 'officeLogs',
  path: '/office-logs',
  noun: 'office log',
});

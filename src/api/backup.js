import {
  deleteAllData,
  exportBackup,
  getRecordCounts,
  importBackup,
  pickBackup,
  postponeBackupReminder,
} from '@/services/backup';
import { baseApi, defineRead, defineWrite, TAGS } from './baseApi';

export const backupApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getRecordCounts: defineRead(builder, getRecordCounts, [
      TAGS.foods,
      TAGS.foodEntries,
      TAGS.workouts,
      TAGS.workoutDrafts,
      TAGS.measurements,
      TAGS.flexEvents,
    ]),
    exportBackup: defineWrite(builder, exportBackup, [TAGS.reviews]),
    pickBackup: defineWrite(builder, pickBackup, []),
    // These two invalidate no tag, because their screens reset the whole cache.
    importBackup: defineWrite(builder, importBackup, []),
    deleteAllData: defineWrite(builder, deleteAllData, []),
    postponeBackupReminder: defineWrite(builder, postponeBackupReminder, [TAGS.profile]),
  }),
});

export const { useGetRecordCountsQuery, usePostponeBackupReminderMutation } = backupApi;

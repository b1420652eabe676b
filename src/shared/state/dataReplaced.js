import { createAction } from '@reduxjs/toolkit';

/** Dispatched after a backup import or "Delete all data". Slices drop state that refers to old rows. */
export const dataReplaced = createAction('app/dataReplaced');

import { answerDialog, press } from './app';

/** On the import screen, picks `file`: the argument of the fake's setPickedFile. */
export function chooseFile({ files }, file) {
  files.setPickedFile(file);
  return press('Choose file');
}

/** On the "Delete all data" screen, confirms the deletion. */
export async function confirmDeletion() {
  await press('Delete everything');
  await answerDialog('Delete');
}

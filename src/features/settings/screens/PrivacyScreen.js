import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { StatementCard } from '../components/StatementCard';

const PARAGRAPHS = [
  {
    title: 'Your data stays on this phone',
    text: 'Leeway has no account, server, analytics or ads, and it never uses the internet. We collect nothing.',
  },
  {
    title: 'Your phone’s own backups',
    text: 'On iPhone, Leeway’s data is part of your iCloud or computer backup if you have one turned on. On Android, it is left out of cloud backup.',
  },
  {
    title: 'Files you export',
    text: 'A backup or spreadsheet goes only where you send it. It isn’t encrypted, so keep it somewhere you trust.',
  },
  {
    title: 'Deleting',
    text: '“Delete all data” erases everything from this phone, and so does removing the app. We have no copy to restore, so export a backup first.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <StatementCard paragraphs={PARAGRAPHS} />
    </Screen>
  );
}

export const STEPS = [
  {
    name: 'units',
    title: 'Which units do you use?',
    subtitle: 'You can switch at any time.',
  },
  {
    name: 'body',
    title: 'About you',
    subtitle: 'These set how much energy you use at rest.',
  },
  {
    name: 'activity',
    title: 'How active is your week?',
    subtitle: 'If you’re between two, choose the lower one.',
  },
  {
    name: 'goal',
    title: 'What are you working towards?',
    subtitle: 'You can change this at any time.',
  },
  {
    name: 'plan',
    title: 'Your daily plan',
    subtitle: 'Close on most days is all it takes.',
  },
];

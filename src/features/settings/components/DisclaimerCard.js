import { StatementCard } from './StatementCard';

const PARAGRAPHS = [
  {
    title: 'Leeway is not medical advice',
    text: 'It gives estimates for your information. It is no substitute for medical advice, diagnosis or treatment.',
  },
  {
    title: 'When to ask a doctor first',
    text: 'If you are pregnant, breastfeeding or under 18, have a medical condition, or have ever had an eating disorder.',
  },
];

export function DisclaimerCard() {
  return <StatementCard paragraphs={PARAGRAPHS} />;
}

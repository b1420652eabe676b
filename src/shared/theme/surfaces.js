import { colors, radii } from './tokens';

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  input: { backgroundColor: colors.input, borderRadius: radii.input },
  dashed: {
    borderColor: colors.outline,
    borderRadius: radii.input,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
};

import { createStyles } from '../../context/ThemeContext';

/** The box shared by text inputs, picker buttons and code cells. */
export const useInputStyles = createStyles(({ colors, spacing, radius }) => ({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary.text,
    boxShadow: `0 0 0 1px ${colors.primary.text}, 0 0 0 4px ${colors.primarySoft}`,
  },
  invalid: { borderColor: colors.error.text },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.error.text}, 0 0 0 4px ${colors.error.tint}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.inset },
}));

import { createThemedStyles, spacing } from '../../theme';

/** The box that text fields and select fields share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
  // Drawn over the border, so that its greater width does not move the content.
  ring: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    borderWidth: 2,
    borderColor: colors.accentText,
    pointerEvents: 'none',
  },
  errorRing: { borderColor: colors.error },
  texts: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 7 },
  cornerIcon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  icon: { paddingRight: spacing.md },
}));

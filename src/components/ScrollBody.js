import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';

/** The content and footer of a Screen or Sheet. */
export function ScrollBody({ footer, isScrollable = true, contentStyle, children }) {
  const { isLargeText } = useLayout();
  // With large text, a pinned footer would leave too little height for the content.
  const isFooterPinned = !isLargeText || !isScrollable;

  return (
    <>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.content, contentStyle]}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {children}
          {footer && !isFooterPinned && <View style={styles.inlineFooter}>{footer}</View>}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && isFooterPinned && <View style={styles.pinnedFooter}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  inlineFooter: { gap: SPACING.sm, marginTop: 'auto', paddingTop: SPACING.sm },
  pinnedFooter: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

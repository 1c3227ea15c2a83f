import { StyleSheet, View } from 'react-native';
import { useTheme } from 'context/ThemeContext';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { RADIUS, SPACING } from 'theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: {
    icon: 'information-circle-outline',
    content: 'textSecondary',
    background: 'surfaceMuted',
  },
  notice: { icon: 'alert-circle-outline', content: 'notice', background: 'noticeTint' },
  success: { icon: 'checkmark-circle-outline', content: 'success', background: 'successTint' },
  danger: { icon: 'alert-circle-outline', content: 'danger', background: 'dangerTint' },
};

/** An inline message with an optional action. Screen readers announce the `danger` tone. */
export function Notice({ tone = 'info', icon, title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const { icon: defaultIcon, content, background } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} color={content} size={20} />
      <View style={styles.body}>
        <Text variant="secondary" color={content}>
          {title && <Text variant="secondaryStrong" color={content}>{`${title} `}</Text>}
          {message}
        </Text>
        {actionLabel && (
          <Touchable onPress={onAction} style={styles.action}>
            <Text variant="secondaryStrong" color={content} style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
  },
  body: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -SPACING.md, paddingVertical: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from 'components/Card';
import { ExerciseStill } from 'components/ExerciseStill';
import { Icon } from 'components/Icon';
import { IconBadge } from 'components/IconBadge';
import { Text } from 'components/Text';
import { getNextBlock } from 'domain/playback';
import { describeBlock } from 'domain/sessions';
import { SPACING } from 'theme/tokens';
import { usePlayerLayout } from './usePlayerLayout';

function formatBlockTitle(block) {
  const { name, dose } = describeBlock(block);
  return block.mode === 'interval' ? `${name} · ${dose}` : name;
}

export function UpNextCard({ playbackId, playback }) {
  const navigation = useNavigation();
  const { isCompact, isLargeText } = usePlayerLayout();
  const nextBlock = getNextBlock(playback);
  const pictureSize = isCompact ? 40 : 48;

  return (
    <Card
      accessibilityHint="Opens the whole session"
      onPress={() => navigation.navigate('BlockList', { playbackId })}
      style={[styles.card, isCompact && styles.compact, isLargeText && styles.inline]}
    >
      {nextBlock ? (
        <ExerciseStill exerciseId={nextBlock.exerciseId} size={pictureSize} />
      ) : (
        <IconBadge icon="flag-outline" tone="success" size={pictureSize} />
      )}
      <View style={styles.text}>
        <Text variant="secondary" color="textSecondary">
          {nextBlock ? 'Up next' : 'Last one'}
        </Text>
        <Text variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}>
          {nextBlock ? formatBlockTitle(nextBlock) : 'Nearly there'}
        </Text>
      </View>
      <Icon name="list" color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  compact: { paddingVertical: SPACING.xs, paddingLeft: SPACING.xs },
  inline: { marginVertical: SPACING.sm },
  text: { flex: 1 },
});

import { ExerciseStill } from 'components/ExerciseStill';
import { ListRow } from 'components/ListRow';
import { Pill } from 'components/Pill';
import { getCurrentStep } from 'domain/playback';
import { describeBlock } from 'domain/sessions';
import { useLayout } from 'hooks/useLayout';

function findMarker(playback, blockIndex) {
  if (!playback) return null;
  if (getCurrentStep(playback).blockIndex === blockIndex) return { label: 'Now', tone: 'primary' };
  const isDone = playback.completedBlockIndexes.includes(blockIndex);
  return isDone ? { label: 'Done', tone: 'success' } : null;
}

/** A block with its picture and dose. With a `playback`, it is marked when current or done. */
export function BlockRow({ block, blockIndex, playback, onPress }) {
  const { isNarrow, isLargeText } = useLayout();
  const { name, dose, machineSetting } = describeBlock(block);
  const marker = findMarker(playback, blockIndex);
  const isMarkerInline = isNarrow || isLargeText;
  const details = [isMarkerInline && marker?.label, dose, machineSetting];

  return (
    <ListRow
      leading={<ExerciseStill exerciseId={block.exerciseId} size={isLargeText ? 48 : 60} />}
      title={name}
      description={details.filter(Boolean).join(' · ')}
      trailing={marker && !isMarkerInline ? <Pill {...marker} /> : undefined}
      onPress={onPress}
    />
  );
}

import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { jumpToBlock, resumePlayback } from 'domain/playback';
import { selectPlayback } from 'store/sessions/slice';
import { updatePlayback } from 'store/sessions/thunks';
import { BlockRow } from '../BlockRow';

/** Route param: `playbackId`. A cardio playback can finish while the sheet is open. */
export function BlockListSheet({ navigation, route }) {
  const dispatch = useDispatch();
  const { playbackId } = route.params;
  const playback = useSelector((state) => selectPlayback(state, playbackId));

  function playBlock(blockIndex) {
    const transition = (current, now) => resumePlayback(jumpToBlock(current, blockIndex, now), now);
    dispatch(updatePlayback(playbackId, transition));
    navigation.popTo('Player', { playbackId });
  }

  return (
    <Sheet title="In this session">
      <Text color="textSecondary">Tap one to go straight to it.</Text>
      <View>
        {playback?.session.blocks.map((block, blockIndex) => (
          <BlockRow
            key={blockIndex}
            block={block}
            blockIndex={blockIndex}
            playback={playback}
            onPress={() => playBlock(blockIndex)}
          />
        ))}
      </View>
    </Sheet>
  );
}

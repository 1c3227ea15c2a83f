import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { selectCurrentDate } from 'store/app/slice';
import { selectPhotoDrafts } from 'store/photos/slice';
import { RADIUS, SIZE } from 'theme/tokens';
import { formatDraftDate } from './formatDraftDate';
import { DraftPhoto } from './Photo';

/** The drafts of every date, each of which opens Photo Review. */
export function PhotoDraftList() {
  const navigation = useNavigation();
  const drafts = useSelector(selectPhotoDrafts);
  const currentDate = useSelector(selectCurrentDate);
  if (drafts.length === 0) return null;

  return (
    <ListGroup>
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          leading={
            <View aria-hidden>
              <DraftPhoto draftId={draft.id} style={styles.thumbnail} />
            </View>
          }
          title={draft.estimate ? 'Photo ready to review' : 'Photo draft'}
          description={`${formatDraftDate(draft, currentDate)} · Not counted yet`}
          onPress={() => navigation.navigate('PhotoReview', { draftId: draft.id })}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE.button, aspectRatio: 1, borderRadius: RADIUS.small },
});

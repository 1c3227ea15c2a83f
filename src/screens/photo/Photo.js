import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useServices } from 'context/ServicesContext';
import { createStyles } from 'context/ThemeContext';
import { RADIUS } from 'theme/tokens';

/** Shows the expo-image source that `getSource(id)` resolves with, or nothing if loading fails. */
export function Photo({ id, getSource, style, ...imageProps }) {
  const styles = useStyles();
  const [source, setSource] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    getSource(id).then(setSource, () => setHasFailed(true));
  }, [getSource, id]);

  if (hasFailed) return null;
  return (
    <Image
      accessible
      accessibilityLabel="Your meal photo"
      source={source}
      onError={() => setHasFailed(true)}
      style={[styles.photo, style]}
      {...imageProps}
    />
  );
}

/** The local file of a draft. It is not cached, so that discarding the draft leaves no copy. */
export function DraftPhoto({ draftId, ...props }) {
  const { files } = useServices();
  return <Photo id={draftId} getSource={files.getPhotoSource} cachePolicy="none" {...props} />;
}

const useStyles = createStyles((colors) => ({
  photo: { aspectRatio: 16 / 10, borderRadius: RADIUS.card, backgroundColor: colors.mealBackdrop },
}));

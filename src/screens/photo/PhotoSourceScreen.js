import { useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { Sheet } from 'components/Sheet';
import { StatusView } from 'components/StatusView';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { useDateRollover } from 'hooks/useDateRollover';
import { capturePhoto } from 'store/photos/thunks';

const INTRODUCTION = {
  icon: 'camera-outline',
  title: 'Show the whole plate',
  message: 'We’ll estimate what’s on it. Nothing counts until you’ve checked it.',
};

const CAMERA_DENIED = {
  icon: 'lock-closed-outline',
  tone: 'notice',
  title: 'Camera access is off',
  message: 'Allow the camera for Midstride in Settings, or choose a photo you already have.',
};

/** `route.params.date` is the date of the meal; the default is today. */
export function PhotoSourceScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const [activeSource, setActiveSource] = useState(null);
  useDateRollover();
  const { run, isPending, error } = useAsyncAction(async (source) => {
    setActiveSource(source);
    const draftId = await dispatch(capturePhoto({ source, date: route.params?.date }));
    if (draftId && navigation.isFocused()) navigation.replace('PhotoReview', { draftId });
  });
  const isDenied = error?.code === 'camera_denied';
  const isSettingsOffered = isDenied && activeSource === 'camera';

  // Take photo is offered again for her return from Settings.
  function openSettings() {
    setActiveSource(null);
    Linking.openSettings();
  }

  const getSourceButtonProps = (source) => ({
    isLoading: isPending && activeSource === source,
    disabled: isPending,
    onPress: () => run(source),
  });

  return (
    <Sheet
      title="Meal photo"
      footer={
        <>
          {error && !isDenied && (
            <Notice
              tone="danger"
              message="We couldn’t use that photo. Try again, or choose another."
            />
          )}
          {isSettingsOffered ? (
            <Button icon="settings-outline" label="Open Settings" onPress={openSettings} />
          ) : (
            <Button icon="camera" label="Take photo" {...getSourceButtonProps('camera')} />
          )}
          <Button
            variant="secondary"
            icon="images"
            label="Choose from library"
            {...getSourceButtonProps('library')}
          />
        </>
      }
    >
      <StatusView {...(isSettingsOffered ? CAMERA_DENIED : INTRODUCTION)} />
    </Sheet>
  );
}

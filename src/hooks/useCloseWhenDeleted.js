import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Closes the screen once `record` is undefined and the screen has focus. Returns the last defined
 * `record`, for the screen to render while it animates out.
 */
export function useCloseWhenDeleted(record) {
  const navigation = useNavigation();
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);

  useFocusEffect(
    useCallback(() => {
      if (!record) navigation.goBack();
    }, [navigation, record]),
  );

  return lastRecord;
}

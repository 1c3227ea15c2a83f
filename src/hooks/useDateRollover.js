import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrentDate } from 'store/app/slice';

/** Clears the route's optional `date` while it is today, so that the screen follows midnight. */
export function useDateRollover() {
  const navigation = useNavigation();
  const isToday = useRoute().params?.date === useSelector(selectCurrentDate);

  useEffect(() => {
    if (isToday) navigation.setParams({ date: undefined });
  }, [isToday, navigation]);
}

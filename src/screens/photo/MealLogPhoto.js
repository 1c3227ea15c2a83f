import { useSelector } from 'react-redux';
import { useServices } from 'context/ServicesContext';
import { selectIsOnline } from 'store/app/slice';
import { Photo } from './Photo';

/** The uploaded photo of a MealLog. Offline, it shows the cached copy or nothing. */
export function MealLogPhoto({ photoId }) {
  const { api } = useServices();
  const isOnline = useSelector(selectIsOnline);

  // The key retries a failed load when connectivity changes.
  return <Photo key={`${photoId}:${isOnline}`} id={photoId} getSource={api.getPhotoSource} />;
}

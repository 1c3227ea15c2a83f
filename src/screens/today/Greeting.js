import { useSelector } from 'react-redux';
import { ScreenTitle } from 'components/ScreenTitle';
import { selectCurrentDate, selectNow } from 'store/app/slice';
import { getLocalTime } from 'utils/dates';
import { formatDate } from 'utils/format';

function selectGreeting(state) {
  const time = getLocalTime(selectNow(state));
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function Greeting() {
  const currentDate = useSelector(selectCurrentDate);
  const greeting = useSelector(selectGreeting);
  return <ScreenTitle overline={formatDate(currentDate, 'full')} title={greeting} />;
}

import { useSelector } from 'react-redux';
import { ListRow } from 'components/ListRow';
import { selectCurrentDate } from 'store/app/slice';
import { selectLatestImportDate } from 'store/health/selectors';
import { selectHealthPermissions, selectIsHealthImportEnabled } from 'store/health/slice';
import { capitalizeText, formatRelativeDate } from 'utils/format';

/** Shows the `purpose` of a sample `type` before she connects, and its latest import afterwards. */
export function SampleTypeRow({ type, icon, purpose }) {
  const isImportEnabled = useSelector(selectIsHealthImportEnabled);
  const isAllowed = useSelector(selectHealthPermissions)[type];
  const currentDate = useSelector(selectCurrentDate);
  const latestDate = useSelector((state) => selectLatestImportDate(state, type));

  function getDescription() {
    if (!isImportEnabled) return purpose;
    if (!isAllowed) return 'Not shared';
    if (!latestDate) return 'Nothing in the last month';
    return `Latest: ${formatRelativeDate(latestDate, currentDate)}`;
  }

  return <ListRow icon={icon} title={capitalizeText(type)} description={getDescription()} />;
}

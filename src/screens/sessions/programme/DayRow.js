import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { SESSION_TYPES } from 'content/sessionTypes';
import { useTheme } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentDate } from 'store/app/slice';
import { selectSessionStatus } from 'store/sessions/selectors';
import { RADIUS, SPACING } from 'theme/tokens';
import { formatDate, formatRelativeDate } from 'utils/format';
import { useSessionNavigation } from '../useSessionNavigation';

const STATUS_STYLES = {
  done: { label: 'Done', icon: 'checkmark-circle', color: 'success', background: 'successTint' },
  unfinished: {
    label: 'Resume',
    icon: 'pause-circle',
    color: 'primary',
    background: 'primaryTint',
  },
  missed: { label: 'Catch up', icon: 'refresh-circle', color: 'notice', background: 'noticeTint' },
  due: { label: 'To do', icon: 'play-circle', color: 'primary', background: 'primaryTint' },
  upcoming: { label: 'Planned', color: 'textSecondary', background: 'surfaceMuted' },
};

function SessionTile({ entry, dayName }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const status = useSelector((state) => selectSessionStatus(state, entry));
  const { openOverview } = useSessionNavigation(entry);
  const sessionType = SESSION_TYPES[entry.sessionType];
  const { label, icon = sessionType.icon, color, background } = STATUS_STYLES[status];

  return (
    <Touchable
      aria-label={`${dayName}: ${sessionType.name}, ${label}`}
      onPress={openOverview}
      style={[styles.tile, !isLargeText && styles.fill, { backgroundColor: colors[background] }]}
    >
      <Text variant="bodyStrong">{sessionType.name}</Text>
      <View style={styles.status}>
        <Icon name={icon} color={color} size={18} />
        <Text variant="secondary" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One day of the week, with a tile for each of its ScheduledSession `entries`. */
export function DayRow({ date, entries }) {
  const { isNarrow, isLargeText } = useLayout();
  const currentDate = useSelector(selectCurrentDate);
  const isToday = date === currentDate;
  const isStacked = isNarrow || isLargeText;
  const dayName = formatRelativeDate(date, currentDate);
  const shortDayName = isToday ? dayName : formatDate(date, 'shortWeekday');

  return (
    <View style={[styles.day, !isStacked && styles.row]}>
      <Text
        variant="secondaryStrong"
        color={isToday ? 'primary' : 'textSecondary'}
        style={styles.dayName}
      >
        {isStacked ? dayName : shortDayName}
      </Text>
      <View style={[styles.tiles, !isLargeText && styles.row, !isStacked && styles.fill]}>
        {entries.map((entry) => (
          <SessionTile key={entry.plannedType} entry={entry} dayName={dayName} />
        ))}
        {entries.length === 1 && (
          <View style={[styles.tile, !isLargeText && styles.fill]}>
            <Text color="textSecondary">Rest day</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  dayName: { minWidth: 48 },
  tiles: { gap: SPACING.sm },
  tile: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.small },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

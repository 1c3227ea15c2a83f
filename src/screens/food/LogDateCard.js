import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from 'components/Card';
import { DatePicker } from 'components/DatePicker';
import { selectCurrentDate } from 'store/app/slice';
import { SPACING } from 'theme/tokens';

export function LogDateCard({ date, onChange }) {
  const currentDate = useSelector(selectCurrentDate);

  return (
    <Card role="group" aria-label="Day eaten" style={styles.card}>
      <DatePicker date={date} currentDate={currentDate} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});

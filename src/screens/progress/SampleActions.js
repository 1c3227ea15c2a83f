import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { SIZE, SPACING } from 'theme/tokens';
import { SAMPLE_TYPES } from './sampleTypes';

export function SampleActions({ type }) {
  const navigation = useNavigation();
  const { addLabel, historyTitle, entryRoute } = SAMPLE_TYPES[type];

  return (
    <View style={styles.actions}>
      <Button
        label={addLabel}
        icon="add"
        variant="secondary"
        style={styles.button}
        onPress={() => navigation.navigate(entryRoute)}
      />
      <Button
        label="History"
        aria-label={historyTitle}
        variant="text"
        style={styles.button}
        onPress={() => navigation.navigate('SampleHistory', { type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1, minHeight: SIZE.touchTarget },
});

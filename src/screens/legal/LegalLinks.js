import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';

/** Links to the terms and the privacy policy, after any `children`. */
export function LegalLinks({ children }) {
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {children}
      <Button variant="text" label="Terms" onPress={() => navigation.navigate('Terms')} />
      <Button variant="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});

import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { ExerciseFigure } from 'components/ExerciseFigure';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { Text } from 'components/Text';
import { SHORT_DISCLAIMER } from 'content/legal';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { clampValue } from 'utils/numbers';

// The figure takes the height that the text, buttons and safe areas leave.
const RESERVED_HEIGHT = 530;
const MIN_FIGURE_SIZE = 104;
const MAX_FIGURE_SIZE = 320;

export function WelcomeScreen({ navigation }) {
  const { height } = useLayout();

  return (
    <Screen
      footer={
        <>
          <Button label="Start" onPress={() => navigation.navigate('Onboarding')} />
          <Button
            variant="text"
            label="I already have an account"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <Text variant="heading" color="primary" isCentered>
        Midstride
      </Text>
      <View style={styles.figure}>
        <ExerciseFigure
          exerciseId="easy-walk"
          size={clampValue(height - RESERVED_HEIGHT, MIN_FIGURE_SIZE, MAX_FIGURE_SIZE)}
        />
      </View>
      <ScreenTitle
        title={'Looser mornings.\nStronger years.'}
        subtitle="24 weeks of release work, strength and simple meals, made for women over 45."
        isCentered
      />
      <Notice message={SHORT_DISCLAIMER} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  figure: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

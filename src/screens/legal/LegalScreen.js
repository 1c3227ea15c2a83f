import { StyleSheet, View } from 'react-native';
import { GradientCard } from 'components/GradientCard';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { DISCLAIMER, PRIVACY, TERMS } from 'content/legal';
import { SPACING } from 'theme/tokens';

const DOCUMENTS_BY_ROUTE_NAME = { Disclaimer: DISCLAIMER, Privacy: PRIVACY, Terms: TERMS };

export function LegalScreen({ route }) {
  const { title, summary, sections } = DOCUMENTS_BY_ROUTE_NAME[route.name];

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <GradientCard>
        <Text variant="bodyStrong" color="onGradient">
          {summary}
        </Text>
      </GradientCard>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="cardTitle">
            {heading}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});

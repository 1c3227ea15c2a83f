import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from 'components/Button';
import { Icon } from 'components/Icon';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { STOP_SIGN_GROUPS, STOP_SIGNS_FOOTNOTE, STOP_SIGNS_INTRODUCTION } from 'content/stopSigns';
import { createStyles } from 'context/ThemeContext';
import { stopSignsAcknowledged } from 'store/sessions/slice';
import { playSession } from 'store/sessions/thunks';
import { RADIUS, SPACING } from 'theme/tokens';

function SignGroup({ title, isEmergency, signs }) {
  const styles = useStyles();
  const color = isEmergency ? 'danger' : 'notice';

  return (
    <View style={[styles.group, isEmergency && styles.emergency]}>
      <View style={styles.row}>
        <Icon name={isEmergency ? 'call' : 'medkit'} color={color} size={22} />
        <Text role="heading" variant="bodyStrong" color={color}>
          {title}
        </Text>
      </View>
      {signs.map((sign) => (
        <View key={sign} style={styles.row}>
          <Text aria-hidden variant="secondary" color={color} style={styles.bullet}>
            •
          </Text>
          <Text variant="secondary">{sign}</Text>
        </View>
      ))}
    </View>
  );
}

/** With the route param `entry`, its button goes on to start that session. */
export function StopSignsSheet({ navigation, route }) {
  const dispatch = useDispatch();
  const entry = route.params?.entry;

  function startSession() {
    dispatch(stopSignsAcknowledged());
    navigation.popTo('Player', { playbackId: dispatch(playSession(entry)) });
  }

  return (
    <Sheet
      title={entry ? 'Before you start' : 'When to stop'}
      footer={entry && <Button label="Got it, let’s begin" onPress={startSession} />}
    >
      <Text>{STOP_SIGNS_INTRODUCTION}</Text>
      {STOP_SIGN_GROUPS.map((group) => (
        <SignGroup key={group.title} {...group} />
      ))}
      <Text variant="secondary" color="textSecondary">
        {STOP_SIGNS_FOOTNOTE}
      </Text>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.noticeTint,
  },
  emergency: { backgroundColor: colors.dangerTint },
  row: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { width: 22, flexShrink: 0, textAlign: 'center' },
}));

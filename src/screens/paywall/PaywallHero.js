import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { IconBadge } from 'components/IconBadge';
import { IconButton } from 'components/IconButton';
import { ScreenTitle } from 'components/ScreenTitle';
import { REGION_IDS, REGION_NAMES } from 'content/regions';
import { calculateLoggedMinutes } from 'domain/sessions';
import { selectLockReason } from 'store/access';
import { selectProfile } from 'store/programme/selectors';
import { selectLatestRecord } from 'store/records/selectors';
import { formatCount, formatList } from 'utils/format';
import { LOCK_TEXTS } from './lockTexts';

const MAX_NAMED_REGION_COUNT = 2;

function selectSessionDoneText(state) {
  const log = selectLatestRecord(state, 'sessionLogs');
  const { tensionRegions } = selectProfile(state);
  const regionNames = REGION_IDS.filter((id) => tensionRegions.includes(id)).map((id) =>
    REGION_NAMES[id].toLowerCase(),
  );
  const focus =
    regionNames.length > MAX_NAMED_REGION_COUNT ? 'tight spots' : formatList(regionNames);

  return {
    icon: 'checkmark',
    tone: 'success',
    title: 'That’s day one done',
    message:
      log.blocksDone === 0
        ? 'You’ve had a look at your first release.'
        : `${formatCount(calculateLoggedMinutes(log), 'minute')} for your ${focus}.`,
  };
}

function selectLockText(state) {
  return LOCK_TEXTS[selectLockReason(state)];
}

export function PaywallHero({ isAfterFreeSession }) {
  const navigation = useNavigation();
  const { icon, tone, title, message } = useSelector(
    isAfterFreeSession ? selectSessionDoneText : selectLockText,
    shallowEqual,
  );

  return (
    <>
      <View style={styles.badgeRow}>
        <IconBadge icon={icon} tone={tone} size={64} />
        <IconButton icon="close" label="Close" onPress={navigation.goBack} style={styles.close} />
      </View>
      <ScreenTitle title={title} subtitle={message} isCentered />
    </>
  );
}

const styles = StyleSheet.create({
  badgeRow: { alignItems: 'center' },
  close: { position: 'absolute', top: 0, right: 0 },
});

import Constants from 'expo-constants';
import { useSelector } from 'react-redux';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { Text } from 'components/Text';
import { SettingsGroup } from 'screens/settings/SettingsGroup';
import { selectIsSignedIn } from 'store/account/slice';
import { DataGroup } from './DataGroup';
import { SubscriptionCard } from './SubscriptionCard';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountScreen({ navigation }) {
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <Screen>
      <ScreenTitle title="Account" />
      <SubscriptionCard />
      <SettingsGroup />
      <DataGroup />
      {isSignedIn && <SyncStatusCard />}
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="information-circle-outline"
          title="Wellness disclaimer"
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </ListGroup>
      <Text
        variant="secondary"
        color="textSecondary"
        isCentered
      >{`Midstride ${Constants.expoConfig.version}`}</Text>
    </Screen>
  );
}

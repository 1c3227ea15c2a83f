import { View } from 'react-native';
import { GradientCard } from 'components/GradientCard';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Text } from 'components/Text';
import { formatNumber } from 'utils/format';
import { listTargetReasons } from './targetReasons';

/** The daily target of `plan`, whose `baseKcal` is not null, and the reasons for it. */
export function TargetExplanation({ plan }) {
  return (
    <>
      <GradientCard>
        <View accessible>
          <Text variant="secondary" color="onGradient" isCentered>
            Your daily target
          </Text>
          <Text variant="display" color="onGradient" isCentered>
            {`${formatNumber(plan.baseKcal)} kcal`}
          </Text>
        </View>
      </GradientCard>
      <ListGroup>
        {listTargetReasons(plan).map((reason) => (
          <ListRow key={reason.title} {...reason} />
        ))}
      </ListGroup>
    </>
  );
}

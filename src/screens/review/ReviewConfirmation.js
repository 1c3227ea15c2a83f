import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { StatusView } from 'components/StatusView';
import { PHASES } from 'content/phases';
import { PROGRAMME_WEEK_COUNT } from 'domain/programme';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { selectLatestPlan } from 'store/programme/selectors';
import { formatDate } from 'utils/format';
import { formatPlanField, PLAN_FIELDS } from './planFields';
import { describeContinuation } from './reviewTexts';

function describeConfirmation(plan, nextReview) {
  if (nextReview === null) {
    return {
      icon: 'ribbon',
      title: `${PROGRAMME_WEEK_COUNT} weeks. Well done.`,
      message: 'You’ve finished the programme, and the routine is yours to keep.',
      nextStepText: `${describeContinuation(plan)}, with sessions and meals every day.`,
    };
  }
  const { name, summary } = PHASES[plan.phase - 1];
  return {
    icon: 'checkmark',
    title: `Welcome to phase ${plan.phase}: ${name}`,
    message: summary,
    nextStepText: `Your next review is on ${formatDate(nextReview.dueDate)}.`,
  };
}

/** Shows the confirmed plan. `nextReview` is null after the final review. */
export function ReviewConfirmation({ nextReview }) {
  const navigation = useNavigation();
  const plan = useSelector(selectLatestPlan);
  const { nextStepText, ...status } = describeConfirmation(plan, nextReview);
  useAnnouncement(status.title);

  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <StatusView tone="success" {...status}>
        <ListGroup>
          {PLAN_FIELDS.map((field) => (
            <ListRow
              key={field.name}
              accessible
              icon={field.icon}
              title={field.title}
              value={formatPlanField(plan, field)}
            />
          ))}
        </ListGroup>
        <Notice icon="calendar-outline" message={nextStepText} />
      </StatusView>
    </Screen>
  );
}

import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { RadioGroup } from 'components/OptionGroups';
import { Sheet } from 'components/Sheet';
import { createPlan } from 'domain/plans';
import { selectLatestPlan, selectProfile } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { PlanChangeRow } from './PlanChangeList';
import { TARGET_FIELD } from './planFields';
import { MAINTENANCE_OPTIONS } from './reviewTexts';

/** Changes the final review's choice, so that a deficit is never permanent. */
export function MaintenanceSheet({ navigation }) {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const plan = useSelector(selectLatestPlan);
  const [isMaintenance, setIsMaintenance] = useState(plan.isMaintenance);

  function handleConfirm() {
    dispatch(updateProgramme({ planChanges: { isMaintenance } }));
    navigation.goBack();
  }

  return (
    <Sheet title="What comes next?" footer={<Button label="Confirm" onPress={handleConfirm} />}>
      <RadioGroup
        label="What comes next?"
        options={MAINTENANCE_OPTIONS}
        value={isMaintenance}
        onChange={setIsMaintenance}
      />
      <PlanChangeRow
        field={TARGET_FIELD}
        plan={plan}
        proposedPlan={createPlan(profile, { ...plan, isMaintenance })}
      />
    </Sheet>
  );
}

import { useDispatch, useSelector } from 'react-redux';
import { showToast } from 'components/Toast';
import { MEAL_SLOT_NAMES } from 'domain/eatingWindow';
import { formatItemNames } from 'domain/mealItems';
import { selectCurrentDate } from 'store/app/slice';
import { deleteMealLog, logMeal, restoreMealLog } from 'store/food/mealLogs';
import { markMealEaten } from 'store/food/thunks';
import { formatDate } from 'utils/format';

/** Returns the actions that create or delete a MealLog. Each shows a toast with Undo. */
export function useMealActions() {
  const dispatch = useDispatch();
  const currentDate = useSelector(selectCurrentDate);

  function offerUndo(message, undoAction) {
    showToast(message, { actionLabel: 'Undo', onAction: () => dispatch(undoAction) });
  }

  return {
    markEaten({ date, slot, fraction }) {
      const log = dispatch(markMealEaten({ date, slot, fraction }));
      if (log) offerUndo(`${MEAL_SLOT_NAMES[slot]} marked as eaten.`, deleteMealLog(log));
    },

    logItems({ date, items }) {
      const log = dispatch(
        logMeal({ date, source: 'manual', name: formatItemNames(items), items }),
      );
      const dateText = date === currentDate ? '' : ` to ${formatDate(date, 'full')}`;
      offerUndo(`${log.name} added${dateText}.`, deleteMealLog(log));
    },

    deleteLog(log) {
      dispatch(deleteMealLog(log));
      offerUndo(`${log.name} removed from your day.`, restoreMealLog(log));
    },
  };
}

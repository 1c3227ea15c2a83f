import { createSelector } from '@reduxjs/toolkit';
import { calculateAdherence } from 'domain/progress/adherence';
import { selectDayBalance, selectEatenKcal } from 'store/food/selectors';
import { selectPlanForDate, selectProfile } from 'store/programme/selectors';
import { selectRecordsOnDate } from 'store/records/selectors';
import { selectHasFluidLimit, selectWaterTotalMl } from 'store/water/selectors';
import { groupBy } from 'utils/arrays';
import { listDates } from 'utils/dates';
import { selectProgrammeStartDate, selectSessionLogsInRange } from './selectors';

/** The part of the state that the per-day selectors read. Clock ticks do not change it. */
const selectRecordsState = createSelector([(state) => state.records], (records) => ({ records }));

/** Takes a `range` that ends today. Dates before the programme are excluded. */
export const selectAdherence = createSelector(
  [selectRecordsState, selectProgrammeStartDate, (_state, range) => range],
  (state, programmeStartDate, range) => {
    const sessionLogsByDate = groupBy(
      selectSessionLogsInRange(state, range),
      (log) => log.scheduledDate,
    );
    const days = listDates(range.startDate, range.endDate)
      .filter((date) => date >= programmeStartDate)
      .map((date) => ({
        date,
        isToday: date === range.endDate,
        plan: selectPlanForDate(state, date),
        sessionLogs: sessionLogsByDate[date] ?? [],
        mealLogs: selectRecordsOnDate(state, 'mealLogs', date),
        eatenKcal: selectEatenKcal(state, date),
        targetKcal: selectDayBalance(state, date).kcalTarget,
        waterMl: selectWaterTotalMl(state, date),
      }));
    return calculateAdherence(days, {
      profile: selectProfile(state),
      hasFluidLimit: selectHasFluidLimit(state),
    });
  },
);

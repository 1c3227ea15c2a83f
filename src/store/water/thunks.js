import { deleteRecord, saveRecord } from 'store/records/thunks';
import { getLocalDate } from 'utils/dates';
import { selectLastWaterLog } from './selectors';

/** Adds `ml` to today's total and returns the WaterLog. */
export const logWater =
  (ml) =>
  (dispatch, getState, { clock, device }) => {
    const now = clock.now();
    const date = getLocalDate(now);
    // Undo relies on `createdAt` order, which must hold even after the clock is set back.
    const createdAt = Math.max(now, (selectLastWaterLog(getState(), date)?.createdAt ?? 0) + 1);
    const waterLog = { id: device.createUuid(), date, ml, createdAt };
    dispatch(saveRecord('waterLogs', waterLog));
    return waterLog;
  };

export const deleteWaterLog = (waterLog) => deleteRecord('waterLogs', waterLog);

/** Deletes today's newest WaterLog. Earlier dates are never changed. */
export const undoLastWaterLog =
  () =>
  (dispatch, getState, { clock }) => {
    const waterLog = selectLastWaterLog(getState(), getLocalDate(clock.now()));
    if (waterLog) dispatch(deleteWaterLog(waterLog));
  };

import { createHealthSample } from 'domain/healthSamples';
import { selectIsUnlocked } from 'store/access';
import { deleteRecord, saveRecord, saveRecords } from 'store/records/thunks';
import { selectSample } from './selectors';

/**
 * What a thunk changed, as input for `undoManualChange`.
 * @typedef {object} ManualChange
 * @property {import('domain/types').HealthSample[]} previousSamples
 * @property {import('domain/types').HealthSample} [addedSample]
 */

/**
 * Saves her entry for `date`. The entry of `originalDate`, if that differs, is deleted.
 * Resolves with a ManualChange.
 */
export const saveManualSample =
  ({ type, date, value, originalDate = date }) =>
  async (dispatch, getState) => {
    const sample = createHealthSample({
      date,
      type,
      source: 'manual',
      value: type === 'steps' ? Math.round(value) : value,
    });
    const replacedSample = selectSample(getState(), sample);
    const movedSample =
      originalDate === date
        ? undefined
        : selectSample(getState(), { ...sample, date: originalDate });

    await dispatch(saveRecord('healthSamples', sample));
    if (movedSample) await dispatch(deleteRecord('healthSamples', movedSample));
    return {
      previousSamples: [replacedSample, movedSample].filter(Boolean),
      addedSample: replacedSample ? undefined : sample,
    };
  };

/** Resolves with a ManualChange. */
export const deleteManualSample = (sample) => async (dispatch) => {
  await dispatch(deleteRecord('healthSamples', sample));
  return { previousSamples: [sample] };
};

/** @param {ManualChange} change */
export const undoManualChange =
  ({ previousSamples, addedSample }) =>
  async (dispatch, getState) => {
    // The toast that offers Undo can still be visible after the app locks.
    if (!selectIsUnlocked(getState())) return;
    await dispatch(saveRecords('healthSamples', previousSamples));
    if (addedSample) await dispatch(deleteRecord('healthSamples', addedSample));
  };

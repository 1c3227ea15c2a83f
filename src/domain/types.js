// The records that the app stores and syncs. Dates, times and timestamps: see utils/dates.js.

/**
 * Collection `profile`; one record, written at onboarding.
 * @typedef {object} Profile
 * @property {'profile'} id
 * @property {'45-54' | '55-64' | '65+'} ageBand
 * @property {number} stiffness Morning stiffness, 0–3.
 * @property {number} tension Daytime tension, 0–3.
 * @property {10 | 15 | 20 | 30} minutesPerDay Minutes available per session.
 * @property {string[]} tensionRegions IDs from content/regions.js.
 * @property {string} windowStart Opening time of the eating window.
 * @property {number} targetWindowHours Window length to reach, 8–12.
 * @property {string | null} startDate First day of week 1; null until the first subscription.
 * @property {('kneeling' | 'floor' | 'wrists')[]} avoidedDemands Comfort settings.
 * @property {('incline' | 'row')[]} walkSubstitutions Session types that a walk replaces.
 * @property {number | null} heightCm
 * @property {('meat' | 'fish' | 'dairy' | 'gluten' | 'nuts' | 'egg')[]} avoidedFoods
 * @property {HealthCondition[] | null} healthConditions Null until the safety question is answered.
 */

/**
 * Collection `profile`. Each later change is its own record, so that edits of different fields on
 * two phones both survive a sync.
 * @typedef {{ id: keyof Profile, value: unknown }} ProfileEdit
 */

/** @typedef {'diabetesMedication' | 'eatingDisorder' | 'pregnancy' | 'fluidLimit' | 'noDieting'} HealthCondition */

/**
 * Collection `plans`. A plan applies from `effectiveDate` until the next plan.
 * @typedef {object} Plan
 * @property {string} id Equal to `effectiveDate`.
 * @property {string} effectiveDate
 * @property {number} reviewCount Confirmed reviews, 0–4.
 * @property {number} phase 1–4.
 * @property {string} phaseStartDate Date of the last confirmed review, or the programme's start.
 * @property {number | null} confirmedAt Timestamp of the last confirmed review.
 * @property {boolean} isMaintenance
 * @property {number | null} weightKg The weight that `baseKcal` was calculated from.
 * @property {number | null} baseKcal Null until weight and height are known.
 * @property {'healthCondition' | 'lowBmi' | null} safeguard Why deficit and rebalance are off.
 * @property {string} windowStart
 * @property {number} windowHours
 * @property {number} skippedNarrowingCount Reviews whose narrowing does not apply. A shorter goal
 *   never makes up for them, so only a review narrows the window, and by one hour.
 * @property {number} holdSec
 * @property {number} cardioMinutes Cardio length in the first week of the phase.
 */

/**
 * Collection `sessionLogs`.
 * @typedef {object} SessionLog
 * @property {string} id UUID.
 * @property {string} date The date on which the session was finished.
 * @property {string} scheduledDate The programme day it belongs to; earlier for a missed session.
 * @property {'release' | 'strength' | 'posture' | 'walk' | 'incline' | 'row'} sessionType
 * @property {number} blocksDone
 * @property {number} blocksTotal
 * @property {number} durationSec
 * @property {number} createdAt
 * @property {'tooEasy' | 'aboutRight' | 'tooHard'} [effortRating] Strength sessions only.
 */

/**
 * Collection `checkIns`.
 * @typedef {object} CheckIn
 * @property {string} id Equal to `date`.
 * @property {string} date
 * @property {number} stiffness 0–3.
 * @property {number} stress 0–3.
 * @property {10 | 15 | 20 | 30} minutes
 */

/**
 * Collection `mealLogs`.
 * @typedef {object} MealLog
 * @property {string} id UUID.
 * @property {string} date
 * @property {'plan' | 'photo' | 'manual'} source
 * @property {string} name
 * @property {{ name: string, grams: number | null, kcal: number, proteinGrams?: number, fibreGrams?: number }[]} items
 * @property {number} kcalTotal
 * @property {boolean} approved
 * @property {number} createdAt
 * @property {string | null} time Local time of the meal; null when logged for an earlier day.
 * @property {'first' | 'dinner' | 'snack'} [slot] Source `plan` only.
 * @property {number} [mealId] Source `plan` only.
 * @property {Profile['avoidedFoods']} [avoidedFoods] Source `plan` only: the substitutions as eaten.
 * @property {string} [photoId] Source `photo` only.
 */

/**
 * Collection `plannedMeals`. Only swaps are stored; other slots follow the rotation.
 * @typedef {object} MealSwap
 * @property {string} id `${date}:${slot}`.
 * @property {string} date
 * @property {'first' | 'dinner' | 'snack'} slot
 * @property {number} mealId
 */

/**
 * Collection `waterLogs`.
 * @typedef {{ id: string, date: string, ml: number, createdAt: number }} WaterLog
 */

/**
 * Collection `fastLogs`. `date` is the date on which the fast started.
 * @typedef {object} FastLog
 * @property {string} id UUID.
 * @property {string} date
 * @property {number} startedAt
 * @property {number | null} endedAt
 * @property {string} [startMealLogId] The MealLog that started the fast, until that time is edited.
 * @property {string} [endMealLogId] The MealLog that ended the fast, until that time is edited.
 */

/**
 * Collection `healthSamples`. Weight is in kilograms.
 * @typedef {object} HealthSample
 * @property {string} id `${date}:${type}:${source}`.
 * @property {string} date
 * @property {'steps' | 'weight'} type
 * @property {'healthStore' | 'manual'} source
 * @property {number} value
 */

/**
 * Collection `reviews`. Only answered reviews are stored; a pending review is derived.
 * @typedef {object} Review
 * @property {string} id `week-${week}`.
 * @property {6 | 12 | 18 | 24} week
 * @property {'confirmed' | 'deferred'} status
 * @property {string} answeredDate
 * @property {Plan} proposed
 */

/**
 * Collection `reminders`. Only her own choices are stored; defaults are derived.
 * @typedef {object} Reminder
 * @property {string} id Equal to `kind`.
 * @property {'session' | 'meal' | 'water' | 'fast' | 'trial'} kind
 * @property {string | null} time Null for `meal` and `fast`, which follow the plan.
 * @property {number} [leadMinutes] `meal` and `fast` only: minutes before the plan's time.
 * @property {boolean} enabled
 */

export {};

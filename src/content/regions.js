/** Body regions, from head to feet. Adjacent entries are neighbouring regions. */
export const REGION_IDS = ['neck', 'shoulders', 'upperBack', 'lowerBack', 'hips', 'legs'];

export const REGION_NAMES = {
  neck: 'Neck',
  shoulders: 'Shoulders',
  upperBack: 'Upper back',
  lowerBack: 'Lower back',
  hips: 'Hips',
  legs: 'Legs',
};

import { useSelector } from 'react-redux';
import { useServices } from 'context/ServicesContext';
import { selectSettings } from 'store/settings/slice';
import { getDefaultUnits } from 'utils/units';

/** Returns her chosen `weightUnit` and `heightUnit`, or those of the device's region. */
export function useUnits() {
  const { device } = useServices();
  const { weightUnit, heightUnit } = useSelector(selectSettings);
  const defaults = getDefaultUnits(device.getRegionCode());
  return {
    weightUnit: weightUnit ?? defaults.weightUnit,
    heightUnit: heightUnit ?? defaults.heightUnit,
  };
}

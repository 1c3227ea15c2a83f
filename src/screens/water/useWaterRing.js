import { useSelector } from 'react-redux';
import { WATER_TARGET_ML } from 'domain/water';
import { selectCurrentDate } from 'store/app/slice';
import { selectHasFluidLimit, selectWaterTotalMl } from 'store/water/selectors';
import { formatNumber } from 'utils/format';

/** Returns today's water as ring props. With a fluid limit there is no target to fill. */
export function useWaterRing() {
  const totalMl = useSelector((state) => selectWaterTotalMl(state, selectCurrentDate(state)));
  const hasFluidLimit = useSelector(selectHasFluidLimit);

  return {
    color: 'water',
    fraction: hasFluidLimit ? 0 : totalMl / WATER_TARGET_ML,
    value: `${formatNumber(totalMl)} ml`,
    caption: hasFluidLimit ? 'today' : `of ${formatNumber(WATER_TARGET_ML)}`,
  };
}

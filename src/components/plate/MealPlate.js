import { memo } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { composePlate } from './composePlate';

// Bounded by the number of distinct substituted recipes.
const layersByPictureKey = {};

/** Portions do not affect the picture, so the key omits them. */
function getPictureKey({ mealId, ingredients }) {
  return [mealId, ...ingredients.map(({ id }) => id)].join();
}

function getLayers(meal) {
  const key = getPictureKey(meal);
  layersByPictureKey[key] ??= composePlate(meal);
  return layersByPictureKey[key];
}

function arePropsEqual(previous, next) {
  return previous.size === next.size && getPictureKey(previous.meal) === getPictureKey(next.meal);
}

/** A decorative top-down picture of a PlannedMeal, `size` points square. */
export const MealPlate = memo(function MealPlate({ meal, size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <G strokeLinecap="round" strokeLinejoin="round">
          {getLayers(meal).map((layer, index) => (
            <Path key={index} {...layer} />
          ))}
        </G>
      </Svg>
    </View>
  );
}, arePropsEqual);

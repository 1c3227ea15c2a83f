import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BODY_MAP } from 'content/figures/bodyMap.generated';
import { REGION_IDS } from 'content/regions';
import { useTheme } from 'context/ThemeContext';
import { RADIUS, SPACING } from 'theme/tokens';

// In viewBox units. The neck is smaller than a fingertip, so an invisible stroke widens each region.
const HIT_STROKE_WIDTH = 12;
const OUTLINE_WIDTH = 0.4;

/** Hidden from screen readers, which use the labelled options beside it. */
export function BodyMap({ selectedRegionIds, onToggle }) {
  const { colors, isDark } = useTheme();

  return (
    <View aria-hidden style={[styles.map, isDark && { backgroundColor: colors.figureBackdrop }]}>
      <Svg width="100%" height="100%" viewBox={BODY_MAP.viewBox}>
        {BODY_MAP.body.map((pathProps, index) => (
          <Path key={index} {...pathProps} />
        ))}
        {REGION_IDS.map((regionId) => (
          <Path
            key={regionId}
            d={BODY_MAP.regions[regionId]}
            fill="none"
            stroke={colors.tension}
            strokeOpacity={0}
            strokeWidth={HIT_STROKE_WIDTH}
            onPress={() => onToggle(regionId)}
          />
        ))}
        {REGION_IDS.map((regionId) => {
          const isSelected = selectedRegionIds.includes(regionId);
          return (
            <Path
              key={regionId}
              testID={`region-${regionId}`}
              d={BODY_MAP.regions[regionId]}
              fill={isSelected ? colors.tension : colors.onGradient}
              fillOpacity={isSelected ? 1 : 0.1}
              stroke={colors.onGradient}
              strokeOpacity={0.8}
              strokeWidth={OUTLINE_WIDTH}
              onPress={() => onToggle(regionId)}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    width: '100%',
    aspectRatio: BODY_MAP.width / BODY_MAP.height,
    padding: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
});

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ActionTile, ActionTileRow } from 'components/ActionTile';
import { useTheme } from 'context/ThemeContext';
import { WATER_SERVINGS } from 'domain/water';

const PICTURE_SIZE = 48;

const VESSEL_PATHS = {
  glass: { outline: 'M12 16H36L33 46H15Z', water: 'M13 26H35L33 46H15Z' },
  bottle: { outline: 'M20 6H28V12L33 19V46H15V19L20 12Z', water: 'M15 26H33V46H15Z' },
  large: { outline: 'M19 2H29V7L37 14V46H11V14L19 7Z', water: 'M11 20H37V46H11Z' },
};

function VesselPicture({ servingId }) {
  const { colors } = useTheme();
  const { outline, water } = VESSEL_PATHS[servingId];

  return (
    <View aria-hidden>
      <Svg width={PICTURE_SIZE} height={PICTURE_SIZE}>
        <Path d={water} fill={colors.water} fillOpacity={0.3} />
        <Path
          d={outline}
          fill="none"
          stroke={colors.water}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** One button per serving. `onSelect` receives the serving's `ml`. */
export function WaterServings({ onSelect }) {
  return (
    <ActionTileRow>
      {WATER_SERVINGS.map(({ id, name, ml }) => (
        <ActionTile
          key={id}
          aria-label={`${name}, ${ml} ml`}
          picture={<VesselPicture servingId={id} />}
          title={name}
          caption={`${ml} ml`}
          onPress={() => onSelect(ml)}
        />
      ))}
    </ActionTileRow>
  );
}

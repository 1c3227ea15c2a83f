import { View } from 'react-native';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { REGION_IDS, REGION_NAMES } from 'content/regions';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { RADIUS, SPACING } from 'theme/tokens';
import { toggleItem } from 'utils/arrays';
import { BodyMap } from './BodyMap';

export function RegionsInput({ answers: { tensionRegions = [] }, onChange }) {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const toggleRegion = (regionId) =>
    onChange({ tensionRegions: toggleItem(tensionRegions, regionId) });

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={isLargeText ? styles.stackedMap : styles.map}>
        <BodyMap selectedRegionIds={tensionRegions} onToggle={toggleRegion} />
      </View>
      <View
        role="group"
        aria-label="Areas that feel tight"
        style={[styles.options, isNarrow && styles.narrowOptions]}
      >
        {REGION_IDS.map((regionId) => {
          const isSelected = tensionRegions.includes(regionId);
          return (
            <Touchable
              key={regionId}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleRegion(regionId)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text variant="secondaryStrong">{REGION_NAMES[regionId]}</Text>
              {isSelected && <Icon name="checkmark-circle" color="tensionStrong" size={20} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { gap: SPACING.lg },
  map: { flex: 1 },
  stackedMap: { alignSelf: 'center', width: 160 },
  options: { minWidth: 144, gap: SPACING.md },
  narrowOptions: { gap: SPACING.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.tensionStrong, backgroundColor: colors.tensionTint },
}));

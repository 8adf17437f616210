import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OFFICIAL_AUTHORITIES } from '../../catalog/authorities';
import {
  Card,
  IconTile,
  SPACING,
  Text,
  Touchable,
  useScaledContentWidth,
} from '../../design-system';
import { translate } from '../../i18n';

const MINIMUM_COLUMN_WIDTH = 78;
const MINIMUM_COLUMN_COUNT = 2;
const MAXIMUM_COLUMN_COUNT = 4;

export function AuthorityGrid(): ReactElement {
  const navigation = useNavigation();
  const fittingColumnCount = Math.floor(useScaledContentWidth() / MINIMUM_COLUMN_WIDTH);
  const columnCount = Math.min(
    Math.max(fittingColumnCount, MINIMUM_COLUMN_COUNT),
    MAXIMUM_COLUMN_COUNT,
  );
  return (
    <Card style={styles.grid}>
      {OFFICIAL_AUTHORITIES.map(({ id, name, icon, accent }) => (
        <Touchable
          key={id}
          aria-label={name}
          onPress={() => navigation.navigate('Authority', { authorityId: id })}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <IconTile icon={icon} accent={accent} />
          <Text variant="badge" style={styles.name}>
            {translate(`about.authorities.${id}.shortName`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  cell: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  name: { textAlign: 'center' },
});

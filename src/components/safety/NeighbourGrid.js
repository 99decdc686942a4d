import { StyleSheet } from 'react-native';
import { DIRECTIONS } from '../../../rules/neighbourhood';
import { colors, radius, tones } from '../../theme';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { toneOfScore } from './looks';

const NORTH_UP = [
  ['nw', 'n', 'ne'],
  ['w', 'here', 'e'],
  ['sw', 's', 'se'],
];

// Any larger, and a name breaks in the middle of a word.
const IN_A_CELL = { align: 'center', maxFontSizeMultiplier: 1.3 };

const Cell = ({ cell: { areaKey, direction, name, score }, onOpen }) => {
  const tone = toneOfScore(score);
  const where = DIRECTIONS[direction] ?? 'This area';
  const opens = direction && {
    'aria-label': [where, name, score === null ? 'no score' : `score ${score}`]
      .filter(Boolean)
      .join(', '),
    onPress: () => onOpen(areaKey),
  };
  return (
    <Card tone={tone} style={[styles.cell, !direction && styles.here]} {...opens}>
      <Text variant="meta" {...IN_A_CELL}>
        {where}
      </Text>
      <Text variant="title" color={score === null ? colors.secondary : tones[tone].text}>
        {score ?? '–'}
      </Text>
      <Text variant="tag" {...IN_A_CELL} numberOfLines={2}>
        {name}
      </Text>
    </Card>
  );
};

/** An area among the eight around it, laid out as on a map. */
const NeighbourGrid = ({ standing, onOpen }) => (
  <Stack gap={6}>
    {NORTH_UP.map((places) => (
      <Row key={places[0]} gap={6} align="stretch">
        {places.map((place) => (
          <Stack key={place} grow>
            <Cell
              cell={standing.neighbours.find(({ direction }) => direction === place) ?? standing}
              onOpen={onOpen}
            />
          </Stack>
        ))}
      </Row>
    ))}
    <Text variant="meta">Each is about 1 km across. A dash means too few reports.</Text>
  </Stack>
);

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: radius.field, flexGrow: 1, gap: 0, padding: 6 },
  here: { borderColor: colors.ink, borderWidth: 2, padding: 5 },
});

export default NeighbourGrid;

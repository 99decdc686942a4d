import { CASE_KINDS, MAX_COUNTED_CASES } from '../../../rules/moderation';
import { groupDigits } from '../../../rules/money';
import Chip from '../common/Chip';
import ChipBar from '../common/ChipBar';

const tally = (kinds) => {
  const total = kinds.reduce((sum, { count }) => sum + count, 0);
  return groupDigits(total) + (kinds.some(({ count }) => count >= MAX_COUNTED_CASES) ? '+' : '');
};

const KindChips = ({ counts, kind: chosen, onChange }) => (
  <ChipBar>
    {[[null, 'All'], ...Object.entries(CASE_KINDS)].map(([kind, name]) => (
      <Chip
        key={name}
        role="radio"
        label={counts ? `${name} · ${tally(kind ? [counts[kind]] : Object.values(counts))}` : name}
        selected={kind === chosen}
        onPress={() => onChange(kind)}
      />
    ))}
  </ChipBar>
);

export default KindChips;

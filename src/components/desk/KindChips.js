import { CASE_KINDS, MAX_COUNTED_CASES } from '../../../rules/moderation';
import { groupDigits } from '../../../rules/money';
import AllOrOne from '../common/AllOrOne';
import ChipBar from '../common/ChipBar';

const tally = (kinds) => {
  const total = kinds.reduce((sum, { count }) => sum + count, 0);
  return groupDigits(total) + (kinds.some(({ count }) => count >= MAX_COUNTED_CASES) ? '+' : '');
};

const KindChips = ({ counts, kind: chosen, onChange }) => (
  <ChipBar>
    <AllOrOne
      options={CASE_KINDS}
      value={chosen}
      onChange={onChange}
      describe={(name, kind) =>
        counts ? `${name} · ${tally(kind ? [counts[kind]] : Object.values(counts))}` : name
      }
    />
  </ChipBar>
);

export default KindChips;

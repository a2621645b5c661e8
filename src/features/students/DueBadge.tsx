import { Badge } from '../../components';
import { formatRupees } from '../../domain';

export function DueBadge({ duePaise }: { duePaise: number }) {
  return duePaise > 0 ? <Badge tone="error" label={`${formatRupees(duePaise)} due`} /> : null;
}

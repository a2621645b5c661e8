import { Badge } from '../../components';
import { describeDue } from './studentStatusText';

export function DueBadge({ duePaise }: { duePaise: number }) {
  return duePaise > 0 ? <Badge tone="error" label={describeDue(duePaise)} /> : null;
}

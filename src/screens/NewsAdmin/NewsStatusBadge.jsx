import { Badge } from '../../components/Badge';

export function NewsStatusBadge({ item }) {
  return item?.publishedAt ? (
    <Badge label="Published" tone="green" />
  ) : (
    <Badge label="Draft" tone="amber" />
  );
}

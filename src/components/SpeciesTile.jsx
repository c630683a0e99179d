import { IconTile } from './IconTile';
import { SpeciesIcon } from './SpeciesIcon';

/** @param {{species?: string, size?: number}} props */
export function SpeciesTile({ species, size = 44 }) {
  return (
    <IconTile size={size}>
      <SpeciesIcon species={species} size={Math.round(size * 0.55)} />
    </IconTile>
  );
}

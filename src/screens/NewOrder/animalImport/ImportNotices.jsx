import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../utils/text';

const MAX_LISTED_CAUSE_COUNT = 10;

/** One line of text for each cause, with the numbers of all lines that have it. */
function formatRefusals(refusedLines) {
  const lineNumbersByCause = new Map();
  refusedLines.forEach(({ cause, lineNumber }) => {
    const lineNumbers = lineNumbersByCause.get(cause) ?? [];
    lineNumbers.push(lineNumber);
    lineNumbersByCause.set(cause, lineNumbers);
  });
  const entries = [...lineNumbersByCause];
  const otherLineNumbers = entries
    .slice(MAX_LISTED_CAUSE_COUNT)
    .flatMap(([, lineNumbers]) => lineNumbers);
  return [
    ...entries.slice(0, MAX_LISTED_CAUSE_COUNT),
    ['These cannot be added either.', otherLineNumbers],
  ]
    .filter(([, lineNumbers]) => lineNumbers.length > 0)
    .map(
      ([cause, lineNumbers]) =>
        `${lineNumbers.length === 1 ? 'Line' : 'Lines'} ${lineNumbers.join(', ')}: ${cause}`,
    )
    .join('\n');
}

/** @param {{ list: import('./parseAnimalRefs').AnimalList }} props */
export function ImportNotices({ list: { error, animals, refusedLines } }) {
  const repeatCount = animals.filter(
    animal => animal.isInOrder || animal.repeatedLineNumber,
  ).length;
  return (
    <>
      {error && (
        <Notice
          tone="red"
          icon={CircleAlert}
          title="Could not read this list"
          message={error}
        />
      )}
      {refusedLines.length > 0 && (
        <Notice
          tone="red"
          icon={CircleAlert}
          title={`${formatCount(refusedLines.length, 'line')} will be left out`}
          message={formatRefusals(refusedLines)}
        />
      )}
      {repeatCount > 0 && (
        <Notice
          tone="amber"
          icon={Copy}
          title={formatCount(repeatCount, 'repeated ID')}
          message="Each repeat gets a tube of its own."
        />
      )}
    </>
  );
}

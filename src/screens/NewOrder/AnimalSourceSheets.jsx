import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { formatCount } from '../../utils/text';
import { AnimalImportSheet } from './animalImport/AnimalImportSheet';
import { AnimalRangeSheet } from './animalImport/AnimalRangeSheet';
import { AnimalScanSheet } from './AnimalScanSheet';
import { RecentAnimalsSheet } from './RecentAnimalsSheet';
import { MAX_SAMPLE_COUNT } from './sampleRules';
import { addAnimals } from './sampleThunks';
import { useDraftField } from './useDraftField';

/** @typedef {{type: 'scan'|'range'|'recent'} | {type: 'import', text: string}} AnimalSource */

/** The sheet of `source`, or none if it is null. It stays open when its animals are refused. `rows` are the active group's. */
export function AnimalSourceSheets({ source, rows, onClose }) {
  const { showToast } = useToast();
  const dispatch = useDispatch();
  const remainingCount = MAX_SAMPLE_COUNT - useDraftField('samples').length;

  function handleAdd(animals) {
    const error = dispatch(addAnimals(animals));
    if (error) {
      showToast({ tone: 'error', message: error });
      return;
    }
    onClose();
    showToast({
      tone: 'success',
      message: `Added ${formatCount(animals.length, 'sample')}`,
    });
  }

  const sheetProps = { remainingCount, onAdd: handleAdd, onClose };
  return (
    <>
      <AnimalImportSheet
        text={source?.text}
        existingRefs={rows.map(row => row.animalRef)}
        {...sheetProps}
      />
      <AnimalRangeSheet isVisible={source?.type === 'range'} {...sheetProps} />
      {source?.type === 'scan' && (
        <AnimalScanSheet sampleCount={rows.length} onClose={onClose} />
      )}
      {source?.type === 'recent' && (
        <RecentAnimalsSheet rows={rows} onAdd={handleAdd} onClose={onClose} />
      )}
    </>
  );
}

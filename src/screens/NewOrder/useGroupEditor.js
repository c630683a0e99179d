import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import {
  activeGroupChanged,
  selectActiveGroup,
} from '../../store/orderDraftSlice';
import { getAnalysisName, removeIncompatibleChoices } from './catalogueFilters';

/** Edits the active group, and names the analyses that a change removes. */
export function useGroupEditor(analyses) {
  const { showToast } = useToast();
  const dispatch = useDispatch();
  const group = useSelector(selectActiveGroup);

  function changeGroup(changes) {
    const requestedGroup = { ...group, ...changes };
    const changedGroup = removeIncompatibleChoices(analyses, requestedGroup);
    dispatch(activeGroupChanged(changedGroup));
    const removedNames = requestedGroup.analysisCodes
      .filter(code => !changedGroup.analysisCodes.includes(code))
      .map(code => getAnalysisName(analyses, code));
    if (removedNames.length > 0) {
      showToast({
        message: `Not offered for these samples, so removed: ${removedNames.join(', ')}`,
      });
    }
  }

  return { group, changeGroup };
}

import { useSelector } from 'react-redux';
import { selectDraft } from '../../store/orderDraftSlice';

/** Subscribes to one property of the draft, so that typing re-renders only its field. */
export function useDraftField(field) {
  return useSelector(state => selectDraft(state)[field]);
}

export function useDraftError(key) {
  return useSelector(state => selectDraft(state).errors[key]);
}

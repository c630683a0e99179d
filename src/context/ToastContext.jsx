import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Toast } from '../components/Toast';

const TOAST_DURATION_MS = 4000;
const LONG_TOAST_DURATION_MS = 8000;

const ShowToastContext = createContext(null);
const ToastHostContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);
  const toastCount = useRef(0);

  const showToast = useCallback(options => {
    toastCount.current += 1;
    setToast({ ...options, id: toastCount.current });
  }, []);
  const hideToast = useCallback(() => setToast(null), []);
  const registerHost = useCallback(hostId => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const isLong = toast.action || toast.tone === 'error';
    const timer = setTimeout(
      hideToast,
      isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  const api = useMemo(() => ({ showToast }), [showToast]);
  const activeHostId = hostIds[hostIds.length - 1];

  return (
    <ShowToastContext value={api}>
      <ToastHostContext
        value={{ toast, activeHostId, hideToast, registerHost }}
      >
        {children}
        {toast && !activeHostId && (
          <Toast key={toast.id} toast={toast} onHide={hideToast} />
        )}
      </ToastHostContext>
    </ShowToastContext>
  );
}

/** Renders the toast inside a Modal, whose window covers the root view. The last mounted host is active. */
export function ToastHost() {
  const hostId = useId();
  const { toast, activeHostId, hideToast, registerHost } =
    useContext(ToastHostContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (!toast || activeHostId !== hostId) {
    return null;
  }
  return <Toast key={toast.id} toast={toast} onHide={hideToast} />;
}

/**
 * @typedef {object} ToastOptions
 * @property {string} message
 * @property {'success'|'error'|'info'} [tone]
 * @property {{label: string, onPress: () => void}} [action]
 */

/** @returns {{showToast: (options: ToastOptions) => void}} */
export function useToast() {
  return useContext(ShowToastContext);
}

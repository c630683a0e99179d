import { useEffect, useRef } from 'react';

function hasOnlyErrorAt(errors, [key, ...remainingKeys]) {
  return (
    Object.keys(errors).join() === key &&
    (remainingKeys.length === 0 || hasOnlyErrorAt(errors[key], remainingKeys))
  );
}

/**
 * A failed submission focuses the first invalid text input, but a selector takes
 * no focus. Returns a ref for the form's ScrollScreen, which scrolls to its end
 * when the selector `lastFieldName` is the only invalid field.
 */
export function useScrollToLastField(form, lastFieldName) {
  const scrollRef = useRef(null);
  const { submitCount } = form.formState;

  useEffect(() => {
    if (hasOnlyErrorAt(form.formState.errors, lastFieldName.split('.'))) {
      scrollRef.current.scrollToEnd();
    }
  }, [form, lastFieldName, submitCount]);

  return scrollRef;
}

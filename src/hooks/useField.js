import { useRef, useState } from "react";

/**
 * Holds a text field's state. `getError(value)` returns its error text or null. `validate()` shows
 * that text until the next edit, and returns whether the value is valid.
 */
const useField = (initialValue, getError) => {
  const inputRef = useRef(null);
  const [{ value, errorText }, setState] = useState({ value: initialValue, errorText: null });

  return {
    value,
    isDirty: value.trim() !== initialValue,
    inputProps: {
      ref: inputRef,
      value,
      errorText,
      onChangeText: (nextValue) => setState({ value: nextValue, errorText: null }),
    },
    focus: () => inputRef.current?.focus(),
    validate() {
      const nextErrorText = getError(value);
      setState({ value, errorText: nextErrorText });
      return nextErrorText === null;
    },
  };
};

/** Validates every field, focuses the first invalid one and returns whether all are valid. */
export const validateFields = (fields) => {
  const invalidFields = fields.filter((field) => !field.validate());
  invalidFields[0]?.focus();
  return invalidFields.length === 0;
};

export default useField;

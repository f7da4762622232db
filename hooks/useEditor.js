import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { INITIAL_REVISION } from '#domain/catalog/revisions';
import { useToast } from '../context/OverlayContext';
import { useLeaveGuard } from './useLeaveGuard';
import { useRequestId } from './useRequestId';
import { useServerForm } from './useServerForm';

/** The `values` that pass their own check in `fields`, cleaned, for a preview of a half-typed form. */
export const validPart = (fields, values) =>
  Object.fromEntries(
    Object.entries(fields).flatMap(([name, schema]) => {
      const { success, output } = v.safeParse(schema, values[name]);
      return success ? [[name, output]] : [];
    }),
  );

/**
 * A `useServerForm` for a screen that closes after saving, with a toast of `savedMessage` or else the
 * result's `message`. `isUploading` counts as an unsaved change. It adds the typed `values`,
 * `set(name, value)` for pickers, and `finish(message)` to close after another action.
 */
export function useEditor({
  schema,
  initial,
  action,
  savedMessage,
  isUploading = false,
  onProblem,
}) {
  const navigation = useNavigation();
  const toast = useToast();
  const [requestId] = useRequestId();
  // The record's revision stays as it was when the form opened, so the server can refuse a stale save.
  const [defaultValues] = useState({ revision: INITIAL_REVISION, ...initial, requestId });
  const onDone = (result) => finish(savedMessage ?? result.message);
  const form = useServerForm({ schema, defaultValues, action, onDone, onProblem });
  const values = useWatch({ control: form.control });
  const markSaved = useLeaveGuard(form.formState.isDirty || isUploading);

  function finish(message) {
    markSaved();
    toast({ tone: 'good', message });
    if (navigation.isFocused()) navigation.goBack();
  }

  const set = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  return { ...form, values, set, finish };
}

import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { requestRules } from '../../generated/requestRules';
import { haptics } from '../../services/haptics';
import { dropDraft, readDraft, saveDraft } from '../../state/drafts';
import { toast } from '../../state/toasts';
import { changedFields } from '../../utils/changedFields';

export function useAppForm({ rules, defaultValues, draftKey }) {
  const [defaults] = useState(defaultValues);
  const [shownFields] = useState(() => new Set());
  const form = useForm({
    defaultValues: { ...defaults, ...(draftKey && readDraft(draftKey)) },
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!draftKey) return undefined;
    // Submitting also notifies, with the same values, and must not save a cleared draft again.
    let saved = JSON.stringify(changedFields(form.getValues(), defaults));
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // Only changes, so that a draft never brings back old values of other fields.
        const changes = changedFields(values, defaults);
        if (JSON.stringify(changes) === saved) return;
        saved = JSON.stringify(changes);
        saveDraft(draftKey, JSON.parse(saved));
      },
    });
  }, [form, subscribe, draftKey, defaults]);

  const clearDraft = () => draftKey && dropDraft(draftKey);

  function showServerErrors(errors) {
    const placed = [...shownFields].filter((name) => errors[name]);
    placed.forEach((name, index) =>
      form.setError(
        name,
        { message: errors[name] },
        { shouldFocus: index === 0 },
      ),
    );
    const unplaced = Object.keys(errors).find((name) => !shownFields.has(name));
    if (unplaced) toast.error(errors[unplaced]);
    else haptics.failure();
  }

  /** A Button's onPress. Failures that belong to no field are left to the button's toast. */
  const submit = (save) => () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
        clearDraft();
      } catch (error) {
        if (Object.keys(error.errors ?? {}).length === 0) throw error;
        showServerErrors(error.errors);
      }
    }, haptics.failure)();

  return {
    ...form,
    submit,
    clearDraft,
    shownFields,
    fieldRules: requestRules[rules],
  };
}

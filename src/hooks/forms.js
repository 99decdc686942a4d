import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { SECOND } from '../../rules/time';
import { dropDraft, readDraft, saveDraft } from '../stores/drafts';

/**
 * A form that `schema` checks and `send(values, attemptKey)` submits. A 422's messages go to their
 * fields, and any other failure to `failure`. With a `draftKey`, what is typed survives a restart.
 * `fieldFor(failure)` may name the field under which some other refusal is shown.
 */
export const useServerForm = ({ schema, defaultValues, draftKey, send, onDone, fieldFor }) => {
  const [draft, setDraft] = useState(() => readDraft(draftKey));
  const [failure, setFailure] = useState(null);
  const lastAttempt = useRef(draft?.attempt);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...draft?.values },
  });
  const { watch } = form;

  useEffect(() => {
    if (!draftKey) return undefined;
    // A change with no name is a reset, which leaves nothing to keep.
    return watch((values, { name }) => name && saveDraft(draftKey, { values })).unsubscribe;
  }, [watch, draftKey]);

  // The same answers keep their key, so that sending again after a lost reply creates one record.
  const attemptKeyFor = (values) => {
    const sent = JSON.stringify(values);
    if (lastAttempt.current?.sent !== sent) lastAttempt.current = { sent, key: randomUUID() };
    if (draftKey) saveDraft(draftKey, { attempt: lastAttempt.current });
    return lastAttempt.current.key;
  };

  const forgetDraft = () => {
    if (draftKey) dropDraft(draftKey);
    lastAttempt.current = undefined;
    setDraft(undefined);
  };

  const showFailure = (error) => {
    const field = fieldFor?.(error);
    const messages = Object.entries(field ? { [field]: error.message } : (error.fields ?? {}));
    const placed = messages.filter(([name]) => name in defaultValues);
    placed.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (placed.length > 0) return;
    const retryAt = error.retryAfter ? Date.now() + error.retryAfter * SECOND : undefined;
    setFailure({ message: error.message, retryAt });
  };

  const submit = form.handleSubmit(async (values) => {
    setFailure(null);
    let result;
    try {
      result = await send(values, attemptKeyFor(values));
    } catch (error) {
      return showFailure(error);
    }
    forgetDraft();
    return onDone?.(result, values);
  });

  return {
    ...form,
    submit: () => submit(),
    failure,
    isSending: form.formState.isSubmitting,
    isRestored: Boolean(draft?.values),
    startOver: () => {
      forgetDraft();
      setFailure(null);
      form.reset(defaultValues);
    },
  };
};

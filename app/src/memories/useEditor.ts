import { useCallback, useRef, useState } from 'react';
import type { MediaRef } from '@core/records';
import { useScope, useScoped } from '@/journal/scope';
import { logged } from '@/platform/log';
import { closeDraft, keepTyping, nameOf, storeDraft, type EditorDraft } from './editorDrafts';
import type { Form } from './form';
import { keepFiles, type Attachment } from './picks';

export interface Editor {
  draft: EditorDraft;
  /** For work that began some renders ago. */
  latest: () => EditorDraft;
  change: (fields: Partial<Form>) => void;
  /** False once the device has refused to store the draft. */
  isKept: boolean;
  /** Stores the draft now, and answers whether that worked. */
  flush: (marks?: Pick<EditorDraft, 'saving'>) => Promise<boolean>;
  attach: (attachments: readonly Attachment[]) => Promise<void>;
  /** Attaches a recording whose file the journal already has. */
  adopt: (ref: MediaRef) => Promise<void>;
  /** Erases the draft, and ignores whatever is typed afterwards. */
  close: () => Promise<void>;
  isClosed: () => boolean;
}

/** Stores the draft at every change. */
export function useEditor(opened: EditorDraft): Editor {
  const scope = useScope();
  const [draft, setDraft] = useState(opened);
  const isKept = useScoped(
    ({ drafts }) => drafts.writes,
    () => scope.drafts.isKept(nameOf(opened)),
  );
  const latest = useRef(opened);
  const closed = useRef(false);

  const keep = useCallback(
    async (next: EditorDraft, store = storeDraft): Promise<void> => {
      if (closed.current) return;
      latest.current = next;
      setDraft(next);
      await store(scope, next);
    },
    [scope],
  );

  const change = useCallback(
    (fields: Partial<Form>): void => {
      const { current } = latest;
      const form = { ...current.form, ...fields };
      keep({ ...current, form, saving: false }, keepTyping).catch(logged('keep a draft'));
    },
    [keep],
  );

  return {
    draft,
    latest: () => latest.current,
    change,
    isKept,
    flush: (marks) =>
      keep({ ...latest.current, ...marks }).then(() => true, logged('keep a draft', false)),
    async attach(attachments) {
      const refs = attachments.map(({ ref }) => ref);
      // Listed before they are copied, so that a kill in between leaves no stray file.
      await keep({ ...latest.current, files: [...latest.current.files, ...refs] });
      await keepFiles(scope.journal, attachments);
      change({ mediaRefs: [...latest.current.form.mediaRefs, ...refs] });
    },
    adopt(ref) {
      const { files, form } = latest.current;
      const mediaRefs = [...form.mediaRefs, ref];
      const next = { ...latest.current, files: [...files, ref], form: { ...form, mediaRefs } };
      return keep(next).catch(logged('keep a draft'));
    },
    close() {
      closed.current = true;
      return closeDraft(scope, latest.current);
    },
    isClosed: () => closed.current,
  };
}

import { useRef, useState } from 'react';

export interface Prompt<Content> {
  /** Null while no answer is awaited. */
  content: Content | null;
  /** Resolves once the modal has left the screen. Await it before the next call. */
  requestAnswer: (content: Content) => Promise<boolean>;
  submitAnswer: (isAccepted: boolean) => void;
  /** The modal's `onClosed` callback. */
  handleClosed: () => void;
}

/** Lets an asynchronous flow await the user's answer to a sheet or a dialog. */
export function usePrompt<Content>(): Prompt<Content> {
  const [content, setContent] = useState<Content | null>(null);
  const requestRef = useRef<{ resolve: (isAccepted: boolean) => void; answer?: boolean }>(null);

  function requestAnswer(newContent: Content): Promise<boolean> {
    setContent(newContent);
    return new Promise((resolve) => {
      requestRef.current = { resolve };
    });
  }

  function submitAnswer(isAccepted: boolean): void {
    if (requestRef.current !== null) requestRef.current.answer = isAccepted;
    setContent(null);
  }

  function handleClosed(): void {
    const request = requestRef.current;
    if (request?.answer !== undefined) request.resolve(request.answer);
  }

  return { content, requestAnswer, submitAnswer, handleClosed };
}
